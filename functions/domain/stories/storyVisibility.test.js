import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { listStoryActions, listVisibleStories } from '../index.js';

const story = { id: 'story-1', authorId: 'author' };

describe('listVisibleStories', () => {
  const listStories = (fields) =>
    listVisibleStories({ stories: [story], views: [], userId: 'viewer', blockedUserIds: new Set(), ...fields });

  test('a story without a view is unseen', () => {
    assert.equal(listStories()[0].isSeen, false);
  });

  test('a viewed story is seen', () => {
    assert.equal(listStories({ views: [{ storyId: story.id }] })[0].isSeen, true);
  });

  test('an author has seen their own story', () => {
    assert.equal(listStories({ userId: 'author' })[0].isSeen, true);
  });

  test('a blocked author’s story is left out', () => {
    assert.deepEqual(listStories({ blockedUserIds: new Set(['author']) }), []);
  });
});

describe('listStoryActions', () => {
  test('an author can only delete', () => {
    assert.deepEqual(listStoryActions({ story, userId: 'author', isOrganizer: true }), ['delete']);
  });

  test('another member can report and block', () => {
    assert.deepEqual(listStoryActions({ story, userId: 'viewer', isOrganizer: false }), ['report', 'block']);
  });

  test('an organizer can also remove', () => {
    assert.deepEqual(listStoryActions({ story, userId: 'viewer', isOrganizer: true }), ['report', 'block', 'remove']);
  });
});
