import { useTranslation } from 'react-i18next';
import { EntryRow } from './EntryRow.js';
import { GroupCard } from './GroupCard.js';

/** Edits that need no decision yet. */
export function WaitingGroup({ group, sendingCommandId }) {
  const { t } = useTranslation();
  const banner = group.problem && {
    tone: 'warning',
    icon: 'pause-circle-outline',
    title: t(`sync.problems.${group.problem}.title`),
    message: t(`sync.problems.${group.problem}.message`),
  };
  const idleStatus = group.problem ? 'held' : 'waiting';
  return (
    <GroupCard group={group} banner={banner}>
      {group.entries.map((entry) => (
        <EntryRow
          key={entry.sequence}
          entry={entry}
          status={entry.commandId === sendingCommandId ? 'sending' : idleStatus}
        />
      ))}
    </GroupCard>
  );
}
