import { createElement } from './createElement.js';
import {
  ACTION_TEXTS,
  DELETED_USER,
  formatInstant,
  REASON_LABELS,
  REPORT_STATE_LABELS,
  TARGET_LABELS,
} from './texts.js';

export const getUserName = ({ user }) => user?.name ?? DELETED_USER;

export function getItemTitle(item) {
  return item.target.targetType === 'tournament' ? item.tournament.name : getUserName(item);
}

function getItemCaption(item) {
  const { target, tournament, heldPhoto } = item;
  if (target.targetType === 'tournament') return `${tournament.town} · Organized by ${getUserName(item)}`;
  if (heldPhoto) return 'New profile photo';
  return tournament && `Posted in ${tournament.name}`;
}

function renderImage(url, description) {
  const image = createElement('img', { src: url, alt: description, loading: 'lazy' });
  return createElement('a', { href: url, target: '_blank', className: 'preview', title: 'Open at full size' }, image);
}

function renderPreview(item) {
  const { target, story, user, heldPhoto } = item;
  if (story?.mediaUrl && target.targetType === 'video') {
    const { mediaUrl: src, previewUrl: poster } = story;
    return createElement('video', { src, poster, controls: true, preload: 'none', className: 'preview' });
  }
  if (story?.mediaUrl) return renderImage(story.mediaUrl, 'The story’s photo');
  if (target.tournamentId) return createElement('div', { className: 'preview secondary-text' }, 'File deleted');

  const photoUrl = target.targetType === 'profile' && (heldPhoto?.url ?? user?.photoUrl);
  if (photoUrl) return renderImage(photoUrl, 'The profile photo');
  const [initial] = getItemTitle(item);
  return createElement('div', { className: 'initial', ariaHidden: 'true' }, initial);
}

function renderBadge(label, tone = 'neutral') {
  return createElement('span', { className: `badge badge-${tone}` }, label);
}

function renderBadges({ target, user, tournament, reports }) {
  const openCount = reports.filter(({ state }) => state === 'open').length;
  return createElement(
    'div',
    { className: 'badges' },
    renderBadge(TARGET_LABELS[target.targetType]),
    openCount > 0 && renderBadge(openCount === 1 ? '1 open report' : `${openCount} open reports`, 'accent'),
    target.targetType === 'tournament' && tournament.isHidden && renderBadge('Hidden', 'error'),
    user?.isSuspended && renderBadge(target.targetType === 'tournament' ? 'Organizer suspended' : 'Suspended', 'error'),
  );
}

function renderReport({ reason, note, state, createdAt }) {
  const details = [formatInstant(createdAt), REPORT_STATE_LABELS[state]].filter(Boolean).join(' · ');
  return createElement(
    'li',
    {},
    createElement('strong', {}, REASON_LABELS[reason]),
    createElement('span', { className: 'secondary-text' }, details),
    note && createElement('p', {}, note),
  );
}

function renderActionButton(actionName, onAction) {
  const { label, warning } = ACTION_TEXTS[actionName];
  const className = warning ? 'secondary error' : '';
  return createElement('button', { className, onclick: () => onAction(actionName) }, label);
}

/** One target of `getModerationQueues`, with its reports and its actions. */
export function renderItem(item, onAction) {
  const title = getItemTitle(item);
  const caption = getItemCaption(item);
  return createElement(
    'article',
    { className: 'card item', ariaLabel: title },
    renderPreview(item),
    createElement(
      'div',
      { className: 'item-body' },
      renderBadges(item),
      createElement(
        'div',
        {},
        createElement('h2', {}, title),
        caption && createElement('p', { className: 'secondary-text' }, caption),
      ),
      item.reports.length > 0 && createElement('ul', { className: 'reports' }, ...item.reports.map(renderReport)),
      createElement(
        'div',
        { className: 'button-row' },
        ...item.actionNames.map((actionName) => renderActionButton(actionName, onAction)),
      ),
    ),
  );
}
