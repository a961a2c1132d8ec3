import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton.js';
import { ActionSheet } from '../../../components/overlay/ActionSheet.js';
import { useBlockActions, useBlockedUserIds } from '../../../queries/moderation/blockQueries.js';
import { useOpenReport } from '../../../queries/moderation/reportQueries.js';

/** The header button that reports or blocks another user. */
export function ProfileMenu({ userId, name }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const openReport = useOpenReport();
  const { confirmBlock } = useBlockActions();
  const isBlocked = useBlockedUserIds().has(userId);
  return (
    <>
      <IconButton icon="dots-vertical" label={t('moderation.profileMenu')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionSheet
          title={name}
          onClose={() => setIsOpen(false)}
          actions={[
            {
              icon: 'flag-outline',
              title: t('moderation.report.titles.profile'),
              onPress: () => openReport({ targetType: 'profile', targetId: userId, userId, name }),
            },
            !isBlocked && {
              icon: 'account-cancel-outline',
              tone: 'error',
              title: t('moderation.block.confirm'),
              caption: t('moderation.block.caption'),
              onPress: () => confirmBlock({ userId, name }),
            },
          ]}
        />
      )}
    </>
  );
}
