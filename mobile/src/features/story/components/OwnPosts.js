import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RowGroup } from '../../../components/Card.js';
import { Icon } from '../../../components/Icon.js';
import { useConfirmation } from '../../../components/overlay/Dialog.js';
import { Section } from '../../../components/Section.js';
import { Column } from '../../../components/Stack.js';
import { UploadStatus } from '../../../components/UploadStatus.js';
import { useUploadActions, useUploadImageUri } from '../../../queries/upload/uploadQueries.js';
import { useStyles } from '../../../theme/ThemeContext.js';
import { getDiscardDialog } from '../storyTexts.js';
import { useStoryDeletion } from '../hooks/useStoryDeletion.js';

function Thumbnail({ uri }) {
  const styles = useStyles(createStyles);
  return (
    <Column align="center" justify="center" style={styles.thumbnail}>
      {uri ? (
        <Image source={uri} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name="image-off-outline" color="textTertiary" />
      )}
    </Column>
  );
}

function UploadRow({ upload }) {
  const { uploadId, phase, progress, error } = upload;
  const { retryUpload, discardUpload } = useUploadActions();
  const confirmAction = useConfirmation();
  const imageUri = useUploadImageUri(upload);

  async function confirmDiscard() {
    if (await confirmAction(getDiscardDialog())) discardUpload(uploadId);
  }

  return (
    <UploadStatus
      {...{ phase, progress, error }}
      leading={<Thumbnail uri={imageUri} />}
      onRetry={() => retryUpload(uploadId)}
      onDiscard={confirmDiscard}
    />
  );
}

/** What the user has posted and others cannot see: pending and rejected `stories`, then `uploads` on this phone. */
export function OwnPosts({ uploads, stories }) {
  const { t } = useTranslation();
  const { deleteStory, confirmDeletion } = useStoryDeletion();
  return (
    <Section title={t('story.yourPosts')}>
      <RowGroup>
        {stories.map((story) => (
          <UploadStatus
            key={story.id}
            phase={story.moderation}
            leading={<Thumbnail uri={story.previewUrl} />}
            onDiscard={() => (story.moderation === 'rejected' ? deleteStory(story) : confirmDeletion(story))}
          />
        ))}
        {uploads.map((upload) => (
          <UploadRow key={upload.uploadId} upload={upload} />
        ))}
      </RowGroup>
    </Section>
  );
}

const createStyles = ({ colors, spacing, radii }) =>
  StyleSheet.create({
    thumbnail: {
      width: 48,
      height: 64,
      marginRight: spacing.md,
      borderRadius: radii.sm,
      backgroundColor: colors.inset,
      overflow: 'hidden',
    },
  });
