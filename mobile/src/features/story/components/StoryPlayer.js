import { findOpeningStory, findStoryIndex } from '@cupside/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StorySlide } from './StorySlide.js';

/** Steps through `stories`, which may change while it plays. It closes after the last one. */
export function StoryPlayer({ stories, initialStoryId, onClose }) {
  const isFocused = useIsFocused();
  const [selectedStory, setSelectedStory] = useState(
    () => stories.find(({ id }) => id === initialStoryId) ?? findOpeningStory(stories),
  );
  const [rewindCount, setRewindCount] = useState(0);
  const storyIndex = selectedStory ? findStoryIndex(stories, selectedStory) : -1;
  const story = stories[storyIndex];
  const nextStory = stories[storyIndex + 1];
  const hasStory = Boolean(story);

  useEffect(() => {
    // The last story can disappear behind the report screen, which must stay open.
    if (!hasStory && isFocused) onClose();
  }, [hasStory, isFocused, onClose]);

  function showPreviousStory() {
    setSelectedStory(stories[Math.max(0, storyIndex - 1)]);
    setRewindCount(rewindCount + 1);
  }

  if (!story) return null;
  // The next slide keeps its key, and so its loaded media, when its turn comes. Going back restarts both slides.
  return [nextStory, story]
    .filter(Boolean)
    .map((slideStory) => (
      <StorySlide
        key={`${slideStory.id}:${rewindCount}`}
        story={slideStory}
        storyIndex={storyIndex}
        storyCount={stories.length}
        isPreloading={slideStory === nextStory}
        onPrevious={showPreviousStory}
        onNext={() => (nextStory ? setSelectedStory(nextStory) : onClose())}
        onClose={onClose}
      />
    ));
}
