import { listMemberActions } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar.js';
import { ActionSheet } from '../../../components/overlay/ActionSheet.js';
import { useSession } from '../../../queries/session/SessionContext.js';
import { describeMember } from '../describeMember.js';

const ACTION_ROWS = {
  promote: { icon: 'account-star-outline' },
  demote: { icon: 'account-arrow-down-outline' },
  transfer: { icon: 'crown-outline' },
  restore: { icon: 'account-reactivate-outline' },
  remove: { icon: 'account-remove-outline', tone: 'error' },
};

export function MemberMenu({ member, directory, onSelectAction, onOpenCard, onClose }) {
  const { t } = useTranslation();
  const { userId: callerId } = useSession();
  const { tournament } = directory;
  const { avatar, status } = describeMember({ t, member, directory });
  const isApproved = member.state === 'approved';

  return (
    <ActionSheet
      title={member.displayName}
      subtitle={status}
      leading={<Avatar {...avatar} />}
      onClose={onClose}
      actions={[
        isApproved && { icon: 'card-account-details-outline', title: t('member.menu.card'), onPress: onOpenCard },
        isApproved &&
          member.isGuest &&
          tournament.organizerId === callerId && {
            icon: 'lock-outline',
            tone: 'neutral',
            title: t('member.actions.promote.title'),
            caption: t('errors.member-is-guest'),
          },
        ...listMemberActions({ tournament, callerId, membership: member }).map((action) => ({
          ...ACTION_ROWS[action],
          title: t(`member.actions.${action}.title`),
          onPress: () => onSelectAction(action),
        })),
      ]}
    />
  );
}
