const dialog = document.querySelector('#confirmation');

/** Resolves to whether the moderator confirmed. */
export function confirmAction({ title, message, confirmLabel }) {
  dialog.querySelector('#confirmation-title').textContent = title;
  dialog.querySelector('#confirmation-message').textContent = message;
  dialog.querySelector('#confirmation-button').textContent = confirmLabel;
  dialog.returnValue = '';
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => resolve(dialog.returnValue === 'confirmed'), { once: true });
  });
}
