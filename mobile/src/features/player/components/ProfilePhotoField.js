import { getDisplayName } from '@cupside/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar.js';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { MediaErrorBanner } from '../../../components/MediaErrorBanner.js';
import { ActionSheet } from '../../../components/overlay/ActionSheet.js';
import { useConfirmation } from '../../../components/overlay/Dialog.js';
import { Column } from '../../../components/Stack.js';
import { UploadStatus } from '../../../components/UploadStatus.js';
import { useRequireAcceptedRules } from '../../../queries/moderation/useRequireAcceptedRules.js';
import { useProfilePhoto } from '../../../queries/player/useProfilePhoto.js';
import { useSession } from '../../../queries/session/SessionContext.js';
import { useCanUpload, useUploadActions } from '../../../queries/upload/uploadQueries.js';

function PhotoStatus({ upload, moderation }) {
  const { retryUpload, discardUpload } = useUploadActions();
  if (!upload) return <UploadStatus phase={moderation} />;
  const { uploadId, phase, progress, error } = upload;
  return (
    <UploadStatus
      {...{ phase, progress, error }}
      onRetry={() => retryUpload(uploadId)}
      onDiscard={() => discardUpload(uploadId)}
    />
  );
}

export function ProfilePhotoField() {
  const { t } = useTranslation();
  const { user } = useSession();
  const canUpload = useCanUpload();
  const requireAcceptedRules = useRequireAcceptedRules();
  const confirmAction = useConfirmation();
  const photo = useProfilePhoto();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      title: t('profilePhoto.removeTitle'),
      message: t('profilePhoto.removeMessage'),
      confirmLabel: t('profilePhoto.removeConfirm'),
    });
    if (isConfirmed) photo.removePhoto();
  }

  const actions = [
    { icon: 'camera-outline', title: t('upload.takePhoto'), onPress: () => photo.replacePhoto('camera') },
    {
      icon: 'image-multiple-outline',
      title: t('upload.chooseFromLibrary'),
      onPress: () => photo.replacePhoto('library'),
    },
    photo.isRemovable && {
      icon: 'trash-can-outline',
      tone: 'error',
      title: t('profilePhoto.remove'),
      onPress: confirmRemoval,
    },
  ];

  return (
    <Column gap="sm">
      <Column align="center">
        <Avatar id={user.playerId} name={getDisplayName(user)} photoUrl={photo.photoUri} size={96} />
        {canUpload && (
          <Button
            variant="link"
            icon={user.isGuest ? 'lock-outline' : 'camera-outline'}
            label={t(
              user.isGuest ? 'profilePhoto.locked' : photo.photoUri ? 'profilePhoto.change' : 'profilePhoto.add',
            )}
            isLoading={photo.isPending}
            onPress={() => requireAcceptedRules(() => setIsMenuOpen(true))}
          />
        )}
      </Column>
      {photo.error && <MediaErrorBanner error={photo.error} />}
      {Boolean(photo.upload || photo.moderation) && (
        <Card>
          <PhotoStatus upload={photo.upload} moderation={photo.moderation} />
        </Card>
      )}
      {isMenuOpen && (
        <ActionSheet
          title={t('profilePhoto.title')}
          subtitle={t('profilePhoto.hint')}
          actions={actions}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Column>
  );
}
