import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Video, { ViewType } from 'react-native-video';
import { StoryPicture } from './StoryPicture.js';

/** `onStatusChange` receives `loading`, `ready` or `failed`. A video shows its preview until its first frame is ready. */
export function StoryMedia({ story, label, isPaused, onStatusChange, onVideoEnd }) {
  const [isVideoLoaded, setIsVideoLoaded] = useState(false);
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
          paused={isPaused || !isVideoLoaded}
          resizeMode={contentFit}
          // Android's default surface ignores the opacity and transforms that the viewer applies.
          viewType={ViewType.TEXTURE}
          shutterColor="transparent"
          ignoreSilentSwitch="obey"
          onLoad={() => setIsVideoLoaded(true)}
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
