import { StyleSheet } from 'react-native';
import Video from 'react-native-video';
import { StoryPicture } from './StoryPicture.js';

/** `onStatusChange` receives `loading`, `ready` or `failed`. A video shows its preview until its first frame is ready. */
export function StoryMedia({ story, label, isPaused, onStatusChange, onVideoEnd }) {
  const handleReady = () => onStatusChange('ready');
  const handleError = () => onStatusChange('failed');

  if (story.mediaType === 'photo') {
    return <StoryPicture uri={story.mediaUrl} label={label} onLoad={handleReady} onError={handleError} />;
  }
  return (
    <StoryPicture uri={story.previewUrl} label={label}>
      {(contentFit) => (
        <Video
          source={{ uri: story.mediaUrl }}
          paused={isPaused}
          resizeMode={contentFit}
          shutterColor="transparent"
          ignoreSilentSwitch="obey"
          onReadyForDisplay={handleReady}
          onBuffer={({ isBuffering }) => onStatusChange(isBuffering ? 'loading' : 'ready')}
          onError={handleError}
          onEnd={onVideoEnd}
          style={StyleSheet.absoluteFill}
        />
      )}
    </StoryPicture>
  );
}
