import { getErrorMessage } from './errorMessages.js';
import { endSession, runCommand } from './session.js';
import { requireSession } from './signInForm.js';

const getElement = (id) => document.getElementById(id);

function setVisibility(visibilityById) {
  for (const [id, isVisible] of Object.entries(visibilityById)) getElement(id).hidden = !isVisible;
}

function getOutcomeText({ outcome, successorName }) {
  if (outcome === 'transferred') return `Passes to ${successorName}`;
  return outcome === 'cancelled'
    ? 'Will be cancelled. Members can still see its results.'
    : 'Has ended. Members can still see its results.';
}

/** Names are users' text, so they are set as text and never as markup. */
function createTournamentRow(tournament) {
  const row = document.createElement('div');
  row.appendChild(document.createElement('strong')).textContent = tournament.name;
  const outcome = row.appendChild(document.createElement('p'));
  outcome.textContent = getOutcomeText(tournament);
  outcome.className = tournament.outcome === 'cancelled' ? 'error' : 'secondary-text';
  return row;
}

function showFailure(error) {
  getElement('failure').textContent = getErrorMessage(error);
  setVisibility({ failure: true });
}

async function loadAccount() {
  setVisibility({ 'guest-note': true, 'owned-tournaments': false, actions: false, failure: false, retry: false });
  const { email } = await requireSession();
  setVisibility({ 'guest-note': false, progress: true });
  try {
    const { ownedTournaments } = await runCommand('getDeletionPreview');
    getElement('tournament-list').replaceChildren(...ownedTournaments.map(createTournamentRow));
    getElement('account-email').textContent = email;
    setVisibility({ progress: false, 'owned-tournaments': ownedTournaments.length > 0, actions: true });
  } catch (error) {
    setVisibility({ progress: false, retry: true });
    if (error.code === 'sign-in-required') await loadAccount();
    else showFailure(error);
  }
}

async function deleteAccount() {
  getElement('delete').disabled = true;
  setVisibility({ failure: false });
  try {
    await runCommand('deleteAccount');
    await endSession();
    setVisibility({ 'page-title': false, consequences: false, 'owned-tournaments': false, actions: false, done: true });
  } catch (error) {
    if (error.code === 'sign-in-required') loadAccount();
    else showFailure(error);
  } finally {
    getElement('delete').disabled = false;
  }
}

const dialog = getElement('confirmation');
dialog.addEventListener('close', () => dialog.returnValue === 'confirmed' && deleteAccount());
getElement('delete').addEventListener('click', () => {
  dialog.returnValue = '';
  dialog.showModal();
});
getElement('retry').addEventListener('click', loadAccount);
getElement('sign-out').addEventListener('click', () => endSession().then(loadAccount));
loadAccount();
