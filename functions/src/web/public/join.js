function showInvitation() {
  const { hash } = window.location;
  const hasToken = /^#[a-z0-9]+$/i.test(hash);
  document.getElementById('invitation').hidden = !hasToken;
  document.getElementById('incomplete').hidden = hasToken;
  if (hasToken) document.getElementById('open-app').href = `cupside://join${hash}`;
}

showInvitation();
window.addEventListener('hashchange', showInvitation);
