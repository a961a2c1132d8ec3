import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionSheet } from '../../../components/overlay/ActionSheet.js';
import { Column } from '../../../components/Stack.js';
import { useNow } from '../../../components/useNow.js';
import { useMarkStorySeen } from '../../../queries/story/storyQueries.js';
import { useIsAppActive } from '../hooks/useIsAppActive.js';
import { useStoryActions } from '../hooks/useStoryActions.js';
import { useStoryProgress } from '../hooks/useStoryProgress.js';
import { useViewerGestures } from '../hooks/useViewerGestures.js';
import { getStoryLabel } from '../storyTexts.js';
import { EdgeShade } from './EdgeShade.js';
import { PlaybackNotice } from './PlaybackNotice.js';
import { ProgressSegments } from './ProgressSegments.js';
import { StoryMedia } from './StoryMedia.js';
import { ViewerFooter } from './ViewerFooter.js';
import { ViewerHeader } from './ViewerHeader.js';

const PHOTO_DURATION_MS = 5000;

/** A story counts as seen once its media has been displayed. */
function useSeenMark({ id, tournamentId, isSeen }, isDisplayed) {
  const markStorySeen = useMarkStorySeen(tournamentId);
  useEffect(() => {
    if (isDisplayed && !isSeen) markStorySeen(id);
  }, [id, isSeen, isDisplayed, markStorySeen]);
}

/** Plays one story. While `isPreloading`, it only loads its media, invisibly. */
export function StorySlide({ story, storyIndex, storyCount, isPreloading, onPrevious, onNext, onClose }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const now = useNow(60_000);
  const [mediaStatus, setMediaStatus] = useState('loading');
  const [isHeld, setIsHeld] = useState(false);
  const [isDragged, setIsDragged] = useState(false);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { isBusy, menuActions, reportStory } = useStoryActions(story);
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isPaused = isPreloading || isHeld || isDragged || isMenuOpen || isBusy || !isFocused || !isAppActive;
  // With reduced motion, the picture changes only when the user asks.
  const handleEnd = useReducedMotion() ? undefined : onNext;

  useSeenMark(story, mediaStatus === 'ready' && !isPreloading);
  const isVideo = story.mediaType === 'video';
  const progress = useStoryProgress({
    durationMs: isVideo ? story.durationMs : PHOTO_DURATION_MS,
    isPlaying: mediaStatus === 'ready' && !isPaused,
    onComplete: isVideo ? undefined : handleEnd,
  });
  const { gesture, dragStyle } = useViewerGestures({
    onPrevious,
    onNext,
    onClose,
    onHold: () => setIsHeld(true),
    onDragChange: setIsDragged,
  });

  return (
    <Animated.View aria-hidden={isPreloading} style={[styles.slide, isPreloading && styles.preloading, dragStyle]}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <View style={styles.media}>
            {mediaStatus !== 'failed' && (
              <StoryMedia
                story={story}
                label={getStoryLabel({ ...story, isSeen: true }, now)}
                isPaused={isPaused}
                onStatusChange={setMediaStatus}
                onVideoEnd={handleEnd}
              />
            )}
          </View>
        </View>
      </GestureDetector>
      <EdgeShade edge="top" height={insets.top + 130} />
      <EdgeShade edge="bottom" height={insets.bottom + 110} />
      {!isPreloading && (
        <View style={[styles.controls, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
          <ProgressSegments storyIndex={storyIndex} storyCount={storyCount} progress={progress} />
          <ViewerHeader story={story} now={now} onMenuPress={() => setIsMenuOpen(true)} onClose={onClose} />
          <Column align="center" justify="center" padding="lg" style={styles.controls}>
            <PlaybackNotice mediaStatus={mediaStatus} isHeld={isHeld} onRetry={() => setMediaStatus('loading')} />
          </Column>
          <ViewerFooter
            isHeld={isHeld}
            hasPrevious={storyIndex > 0}
            onPrevious={onPrevious}
            onNext={onNext}
            onResume={() => setIsHeld(false)}
            onReport={reportStory}
          />
        </View>
      )}
      {isMenuOpen && (
        <ActionSheet
          title={t('story.viewer.menu')}
          subtitle={story.author.name}
          actions={menuActions}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  slide: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  preloading: { opacity: 0, pointerEvents: 'none' },
  media: { flex: 1, pointerEvents: 'none' },
  controls: { flex: 1, pointerEvents: 'box-none' },
});
