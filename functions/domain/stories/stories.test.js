import assert from 'node:assert/strict';
import { test } from 'node:test';
import { requireAllowedDuration, requireAllowedSize } from './mediaRules.js';
import { findOpeningStory, findStoryIndex } from './storyOrder.js';

const buildStories = (...seenFlags) =>
  seenFlags.map((isSeen, index) => ({ id: `story-${index}`, createdAt: index, isSeen }));

test('the viewer opens at the first unseen story, even if a later one is seen', () => {
  assert.equal(findOpeningStory(buildStories(true, false, true, false)).id, 'story-1');
});

test('the viewer opens at the first story when all are seen', () => {
  assert.equal(findOpeningStory(buildStories(true, true)).id, 'story-0');
});

test('a removed story is replaced by its successor', () => {
  const [first, removed, last] = buildStories(true, true, false);

  assert.equal(findStoryIndex([first, last], removed), 1);
});

test('a removed last story has no successor', () => {
  const [first, removed] = buildStories(true, true);

  assert.equal(findStoryIndex([first], removed), -1);
});

test('a video that overruns 30 seconds by a few frames is allowed', () => {
  assert.doesNotThrow(() => requireAllowedDuration(30_070));
});

test('a video of 31 seconds is refused', () => {
  assert.throws(() => requireAllowedDuration(31_000), { values: { limitName: 'videoSeconds', limit: 30 } });
});

test('a photo over 10 MB is refused', () => {
  assert.throws(() => requireAllowedSize({ mediaType: 'photo', byteCount: 10_000_001 }), { code: 'limit-exceeded' });
});

test('a video of 100 MB is allowed', () => {
  assert.doesNotThrow(() => requireAllowedSize({ mediaType: 'video', byteCount: 100_000_000 }));
});
