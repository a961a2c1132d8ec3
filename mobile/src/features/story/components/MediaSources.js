import { LIMITS } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/Card.js';
import { ListRow } from '../../../components/ListRow.js';

/** `onPick` receives `{ source, mediaType }`. */
export function MediaSources({ disabled, onPick }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        icon="camera-outline"
        title={t('upload.takePhoto')}
        caption={t('story.composer.photoCaption')}
        disabled={disabled}
        onPress={() => onPick({ source: 'camera', mediaType: 'photo' })}
      />
      <ListRow
        icon="video-outline"
        title={t('story.composer.recordVideo')}
        caption={t('story.composer.videoCaption', { limit: LIMITS.videoSeconds })}
        disabled={disabled}
        onPress={() => onPick({ source: 'camera', mediaType: 'video' })}
      />
      <ListRow
        icon="image-multiple-outline"
        title={t('upload.chooseFromLibrary')}
        caption={t('story.composer.libraryCaption')}
        disabled={disabled}
        onPress={() => onPick({ source: 'library', mediaType: 'mixed' })}
      />
    </RowGroup>
  );
}
