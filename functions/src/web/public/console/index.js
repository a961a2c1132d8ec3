import { getErrorMessage } from '../errorMessages.js';
import { endSession, runCommand } from '../session.js';
import { requireSession } from '../signInForm.js';
import { confirmAction } from './confirmAction.js';
import { getItemTitle, getUserName } from './renderItem.js';
import { renderMessage, renderQueues } from './renderQueues.js';
import { ACTION_TEXTS } from './texts.js';

const NOTICE_DURATION_MS = 6000;

const content = document.querySelector('#content');
const notice = document.querySelector('#notice');
let queues = null;
let noticeTimeoutId = null;

function showNotice(text) {
  notice.textContent = text;
  clearTimeout(noticeTimeoutId);
  noticeTimeoutId = setTimeout(() => notice.replaceChildren(), NOTICE_DURATION_MS);
}

function showQueues() {
  if (queues) content.replaceChildren(...renderQueues(queues, applyAction));
}

function showLoadFailure(error) {
  queues = null;
  if (error.code === 'sign-in-required') {
    location.reload();
  } else if (error.code === 'moderator-required') {
    const message = 'This account doesn’t have the moderator role. Sign out to use another one.';
    content.replaceChildren(renderMessage('For moderators only', message));
  } else {
    content.replaceChildren(renderMessage('This didn’t load', getErrorMessage(error)));
  }
}

async function loadQueues() {
  content.inert = true;
  try {
    queues = await runCommand('getModerationQueues');
    showQueues();
  } catch (error) {
    showLoadFailure(error);
  } finally {
    content.inert = false;
  }
}

async function applyAction(actionName, item) {
  const { label, warning, outcome } = ACTION_TEXTS[actionName];
  const title = `${label}: ${actionName === 'suspendUser' ? getUserName(item) : getItemTitle(item)}?`;
  if (warning && !(await confirmAction({ title, message: warning, confirmLabel: label }))) return;

  content.inert = true;
  const params = { actionName, target: item.target, photoId: item.heldPhoto?.id };
  const noticeText = await runCommand('applyModerationAction', params).then(() => outcome, getErrorMessage);
  await loadQueues();
  showNotice(noticeText);
}

async function signOut() {
  await endSession();
  location.reload();
}

const { email } = await requireSession();
document.querySelector('#account-email').textContent = email;
document.querySelector('#account').hidden = false;
document.querySelector('#refresh').addEventListener('click', loadQueues);
document.querySelector('#sign-out').addEventListener('click', signOut);
window.addEventListener('hashchange', showQueues);

content.replaceChildren(renderMessage('Loading', 'Fetching the latest reports.'));
content.hidden = false;
await loadQueues();
