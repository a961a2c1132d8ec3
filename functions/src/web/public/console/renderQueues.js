import { createElement } from './createElement.js';
import { renderItem } from './renderItem.js';
import { ACTION_TEXTS, DELETED_USER, formatInstant, QUEUE_TEXTS, TARGET_LABELS } from './texts.js';

const COUNTED_QUEUE_NAMES = ['reported', 'held'];
const AUDIT_COLUMN_TITLES = ['When', 'Action', 'About', 'By'];

export function renderMessage(title, message) {
  return createElement(
    'section',
    { className: 'card message' },
    createElement('img', { src: 'assets/logo.svg', alt: '', width: 72, height: 72 }),
    createElement('h2', {}, title),
    createElement('p', { className: 'secondary-text' }, message),
  );
}

function renderNavigation(queues, selectedName) {
  const links = Object.entries(QUEUE_TEXTS).map(([name, { title }]) => {
    const itemCount = COUNTED_QUEUE_NAMES.includes(name) ? queues[name].length : 0;
    return createElement(
      'a',
      { href: `#${name}`, ariaCurrent: name === selectedName ? 'page' : null },
      title,
      itemCount > 0 && createElement('span', { className: 'badge badge-accent' }, String(itemCount)),
    );
  });
  return createElement('nav', { ariaLabel: 'Queues' }, ...links);
}

function renderAuditRow({ createdAt, actionName, targetType, userName, tournamentName, moderatorId, moderatorName }) {
  const names = [userName ?? DELETED_USER, tournamentName].filter(Boolean).join(', ');
  const cellTexts = [
    formatInstant(createdAt),
    ACTION_TEXTS[actionName].outcome,
    `${TARGET_LABELS[targetType]} · ${names}`,
    moderatorId ? (moderatorName ?? DELETED_USER) : 'Operator',
  ];
  return createElement('tr', {}, ...cellTexts.map((text) => createElement('td', {}, text)));
}

function renderAuditTable(entries) {
  const headerCells = AUDIT_COLUMN_TITLES.map((title) => createElement('th', { scope: 'col' }, title));
  const table = createElement(
    'table',
    {},
    createElement('thead', {}, createElement('tr', {}, ...headerCells)),
    createElement('tbody', {}, ...entries.map(renderAuditRow)),
  );
  return createElement('div', { className: 'card table-frame' }, table);
}

function renderQueue(queueName, items, onAction) {
  const { emptyTitle, emptyMessage } = QUEUE_TEXTS[queueName];
  if (items.length === 0) return [renderMessage(emptyTitle, emptyMessage)];
  if (queueName === 'auditEntries') return [renderAuditTable(items)];
  return items.map((item) => renderItem(item, (actionName) => onAction(actionName, item)));
}

/** The elements for a `getModerationQueues` result. The address's fragment selects the queue. */
export function renderQueues(queues, onAction) {
  const requestedName = location.hash.slice(1);
  const queueName = Object.hasOwn(QUEUE_TEXTS, requestedName) ? requestedName : 'reported';
  return [renderNavigation(queues, queueName), ...renderQueue(queueName, queues[queueName], onAction)];
}
