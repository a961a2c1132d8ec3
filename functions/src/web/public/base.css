@font-face {
  font-family: Outfit;
  font-weight: 400;
  src: url('fonts/400Regular/Outfit_400Regular.ttf');
}
@font-face {
  font-family: Outfit;
  font-weight: 600;
  src: url('fonts/600SemiBold/Outfit_600SemiBold.ttf');
}
@font-face {
  font-family: Outfit;
  font-weight: 800;
  src: url('fonts/800ExtraBold/Outfit_800ExtraBold.ttf');
}

:root {
  color-scheme: light dark;
  --accent: #ffcc00;
  --focus: #896d00;
  --page: #fff;
  --card: #fff;
  --inset: #f5f7fa;
  --text: #111;
  --text-secondary: #5f6368;
  --outline: #e5e7eb;
  --field-outline: #8d95a7;
  --error: #d5190c;
}

@media (prefers-color-scheme: dark) {
  :root {
    --focus: #ffcc00;
    --page: #000;
    --card: #161616;
    --inset: #1a1a1a;
    --text: #fff;
    --text-secondary: #a0aab5;
    --outline: #ffffff26;
    --field-outline: #ffffff54;
    --error: #f5584c;
  }
}

* {
  box-sizing: border-box;
}
[hidden] {
  display: none !important;
}
body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.45 Outfit,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
.band {
  display: flex;
  align-items: center;
  gap: 4px;
  padding: 12px 16px;
  background: var(--accent);
  color: #000;
  font-size: 1.25rem;
  font-weight: 800;
}
main,
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}
main {
  margin: 0 auto;
  padding: 24px 16px;
}
.narrow {
  max-width: 27.5rem;
}
.wide {
  max-width: 60rem;
}
h1,
h2,
p {
  margin: 0;
}
h1 {
  /* Capped by the width, so that a long word still fits a phone at large text. */
  font-size: min(1.75rem, 11vw);
  font-weight: 800;
  line-height: 1.2;
}
h2 {
  font-size: 1.125rem;
  font-weight: 600;
}
.secondary-text {
  color: var(--text-secondary);
}
.error {
  color: var(--error);
  font-weight: 600;
}
.centered {
  text-align: center;
}
.artwork {
  justify-self: center;
}
.card {
  padding: 16px;
  border: 1px solid var(--outline);
  border-radius: 14px;
  background: var(--card);
}
label {
  display: grid;
  gap: 8px;
  font-size: 0.875rem;
  font-weight: 600;
}
input {
  width: 100%;
  min-height: 50px;
  padding: 0 12px;
  border: 1px solid var(--field-outline);
  border-radius: 14px;
  background: var(--card);
  color: inherit;
  font:
    1rem Outfit,
    system-ui,
    sans-serif;
}
button,
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  padding: 8px 20px;
  border: 1px solid transparent;
  border-radius: 14px;
  background: var(--accent);
  color: #000;
  font: inherit;
  font-weight: 600;
  line-height: 1.25;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.secondary {
  border-color: var(--field-outline);
  background: none;
  color: inherit;
}
.destructive {
  background: #d32f2f;
  color: #fff;
}
button:hover:enabled,
.button:hover {
  filter: brightness(0.95);
}
:focus-visible {
  outline: 2px solid var(--focus);
  outline-offset: 2px;
}
input:focus-visible {
  outline-offset: -1px;
}
label:has(+ .error:not([hidden])) input {
  border-color: var(--error);
  outline-color: var(--error);
}
label + .error {
  margin-top: -8px;
  font-size: 0.875rem;
}
button:disabled {
  opacity: 0.5;
  cursor: default;
}
dialog.card {
  width: min(26rem, 100% - 32px);
  padding: 24px;
  border-radius: 20px;
  color: inherit;
}
dialog .button-row {
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
  gap: 8px;
}
dialog button {
  flex-grow: 1;
}
dialog::backdrop {
  background: #0009;
}
