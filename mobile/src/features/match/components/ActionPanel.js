import { getEffectiveKickoff } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/Card.js';
import { ListRow } from '../../../components/ListRow.js';
import { formatDayAndTime } from '../../../i18n/formatDates.js';
import { ButtonRow } from './ButtonRow.js';

const ROW_ACTION_NAMES_BY_STATUS = {
  scheduled: ['schedule', 'appearances', 'delay', 'forfeit', 'postpone'],
  postponed: ['finalScore', 'forfeit'],
  forfeit: ['forfeit', 'reset'],
  noshow: ['forfeit', 'reset'],
};
const BUTTON_ACTION_NAMES_BY_STATUS = {
  live: ['pauseClock', 'restartClock', 'incident', 'finish'],
  finished: ['appearances', 'resume'],
};

function useActionCaptions({ match, events, venuesById }) {
  const { t } = useTranslation();
  const kickoff = getEffectiveKickoff(match);
  const appearanceCount = events.filter(({ type }) => type === 'appearance').length;
  const timeText = kickoff === null ? t('football.noTime') : formatDayAndTime(kickoff);
  return {
    schedule: [timeText, venuesById.get(match.venueId)?.name].filter(Boolean).join(' · '),
    appearances: appearanceCount > 0 && t('match.appearances.count', { count: appearanceCount }),
    delay: match.delayMinutes > 0 && t('match.delay.current', { count: match.delayMinutes }),
  };
}

/** The most likely next steps for the match's status. The header's menu has all of them. */
export function ActionPanel({ matchData, actions }) {
  const captions = useActionCaptions(matchData);
  const listAvailable = (namesByStatus) =>
    (namesByStatus[matchData.match.status] ?? []).filter((name) => actions[name]);
  const rowNames = listAvailable(ROW_ACTION_NAMES_BY_STATUS);
  const buttonNames = listAvailable(BUTTON_ACTION_NAMES_BY_STATUS);

  if (buttonNames.length > 0) return <ButtonRow buttons={buttonNames.map((name) => actions[name])} />;
  return (
    rowNames.length > 0 && (
      <RowGroup>
        {rowNames.map((name) => {
          const { icon, label, onPress } = actions[name];
          return <ListRow key={name} icon={icon} title={label} caption={captions[name]} onPress={onPress} />;
        })}
      </RowGroup>
    )
  );
}
