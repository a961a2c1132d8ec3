import { findOpeningStory, findStoryIndex } from '@cupside/domain';
import { useIsFocused } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StorySlide } from './StorySlide.js';

/** Steps through `stories`, which may change while it plays. It closes after the last one. */
export function StoryPlayer({ stories, initialStoryId, onClose }) {
  const isFocused = useIsFocused();
  const [selectedStory, setSelectedStory] = useState(
    () => stories.find(({ id }) => id === initialStoryId) ?? findOpeningStory(stories),
  );
  const storyIndex = selectedStory ? findStoryIndex(stories, selectedStory) : -1;
  const story = stories[storyIndex];
  const nextStory = stories[storyIndex + 1];
  const nextPreviewUrl = nextStory?.previewUrl;
  const hasStory = Boolean(story);

  useEffect(() => {
    // The last story can disappear behind the report screen, which must stay open.
    if (!hasStory && isFocused) onClose();
  }, [hasStory, isFocused, onClose]);

  useEffect(() => {
    if (nextPreviewUrl) Image.prefetch(nextPreviewUrl);
  }, [nextPreviewUrl]);

  if (!story) return null;
  return (
    <StorySlide
      key={story.id}
      story={story}
      storyIndex={storyIndex}
      storyCount={stories.length}
      onPrevious={() => setSelectedStory(stories[Math.max(0, storyIndex - 1)])}
      onNext={() => (nextStory ? setSelectedStory(nextStory) : onClose())}
      onClose={onClose}
    />
  );
}
