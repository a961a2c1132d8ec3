import { findRevocableUsedLink, managesLinks } from '@cupside/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar.js';
import { Card } from '../../../components/Card.js';
import { ListRow } from '../../../components/ListRow.js';
import { useToast } from '../../../components/overlay/Toast.js';
import { Switch } from '../../../components/Switch.js';
import { useLinksQuery } from '../../../queries/link/linkQueries.js';
import { useMemberActionMutation } from '../../../queries/member/memberMutations.js';
import { describeMember } from '../describeMember.js';
import { ConfirmationSheet } from './ConfirmationSheet.js';
import { ConsequenceList } from './ConsequenceList.js';

/** For each action, the icon of each consequence by its translation key. */
const CONSEQUENCE_ICONS = {
  promote: { manages: 'whistle-outline', limits: 'lock-outline' },
  demote: { stays: 'account-check-outline', stops: 'whistle-outline', links: 'link-variant-off' },
  transfer: { owner: 'crown-outline', previousOwner: 'whistle-outline', isFinal: 'lock-outline' },
  remove: { access: 'eye-off-outline', team: 'tshirt-crew-outline', links: 'link-variant-off', results: 'soccer' },
  restore: { access: 'eye-outline', team: 'tshirt-crew-outline' },
};

function listConsequences({ t, action, member, team }) {
  const isApplicableByKey = {
    'remove.team': Boolean(team),
    'remove.links': managesLinks(member, team),
  };
  return Object.entries(CONSEQUENCE_ICONS[action])
    .filter(([key]) => isApplicableByKey[`${action}.${key}`] ?? true)
    .map(([key, icon]) => ({
      icon,
      text: t(`member.actions.${action}.consequences.${key}`, { teamName: team?.name }),
    }));
}

/** Offers to revoke the link that `member` joined by, while it is active. */
function UsedLinkOption({ member, value, onChange }) {
  const { t } = useTranslation();
  const [now] = useState(Date.now);
  const links = useLinksQuery({ tournamentId: member.tournamentId }).data ?? [];
  const link = findRevocableUsedLink({ membership: member, links, now });
  if (!link) return null;
  const label = t('member.actions.remove.revokeLink');
  return (
    <Card>
      <ListRow
        icon="link-variant-off"
        title={label}
        caption={t('member.actions.remove.revokeLinkCaption', { count: link.uses })}
        trailing={<Switch label={label} value={value} onChange={onChange} />}
      />
    </Card>
  );
}

/** Explains `action`, one of `listMemberActions`, and applies it to `member` once confirmed. */
export function MemberActionSheet({ action, member, directory, onClose, onDone = onClose }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const mutation = useMemberActionMutation(action);
  const [revokesUsedLink, setRevokesUsedLink] = useState(false);
  const { avatar, team } = describeMember({ t, member, directory });
  const { tournamentId, userId, displayName: name } = member;
  const isRemoval = action === 'remove';

  function handleSuccess() {
    showToast(t(`member.actions.${action}.done`, { name }));
    onDone();
  }

  return (
    <ConfirmationSheet
      title={t(`member.actions.${action}.question`, { name })}
      leading={<Avatar {...avatar} />}
      mutation={mutation}
      confirmLabel={t(`member.actions.${action}.confirm`)}
      isDestructive={isRemoval}
      onConfirm={() =>
        mutation.mutate({ tournamentId, userId, ...(isRemoval && { revokesUsedLink }) }, { onSuccess: handleSuccess })
      }
      onClose={onClose}
    >
      <ConsequenceList items={listConsequences({ t, action, member, team })} />
      {isRemoval && member.linkId && (
        <UsedLinkOption member={member} value={revokesUsedLink} onChange={setRevokesUsedLink} />
      )}
    </ConfirmationSheet>
  );
}
