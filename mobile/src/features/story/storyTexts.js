import { formatRelativeDay } from '../../i18n/formatDates.js';
import { i18n } from '../../i18n/i18n.js';

export function formatStoryAge({ createdAt }, now) {
  const minuteCount = Math.floor((now - createdAt) / 60_000);
  const hourCount = Math.floor(minuteCount / 60);
  if (minuteCount < 1) return i18n.t('story.age.now');
  if (hourCount < 1) return i18n.t('story.age.minutes', { count: minuteCount });
  return hourCount < 24 ? i18n.t('story.age.hours', { count: hourCount }) : formatRelativeDay(createdAt);
}

/** `0:07`. A story is shorter than a minute. */
export const formatVideoDuration = (durationMs) => `0:${String(Math.round(durationMs / 1000)).padStart(2, '0')}`;

export function getStoryLabel(story, now) {
  const context = story.isSeen ? undefined : 'unseen';
  return i18n.t(`story.tile.${story.mediaType}`, { context, name: story.author.name, age: formatStoryAge(story, now) });
}

export function getDiscardDialog() {
  return {
    title: i18n.t('story.composer.discardTitle'),
    message: i18n.t('story.composer.discardMessage'),
    confirmLabel: i18n.t('story.composer.discardConfirm'),
  };
}
