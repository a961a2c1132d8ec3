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
    16px/1.45 Outfit,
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
  font-size: 20px;
  font-weight: 800;
}
main,
.stack {
  display: grid;
  gap: 16px;
}
main {
  margin: 0 auto;
  padding: 24px 16px;
}
.narrow {
  max-width: 440px;
}
.wide {
  max-width: 960px;
}
h1,
h2,
p {
  margin: 0;
}
h1 {
  font-size: 28px;
  font-weight: 800;
  line-height: 1.2;
}
h2 {
  font-size: 18px;
  font-weight: 600;
}
.secondary-text {
  color: var(--text-secondary);
}
.error {
  color: var(--error);
  font-weight: 600;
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
  font-size: 14px;
  font-weight: 600;
}
input {
  min-height: 50px;
  padding: 0 12px;
  border: 1px solid var(--field-outline);
  border-radius: 14px;
  background: var(--card);
  color: inherit;
  font:
    16px Outfit,
    system-ui,
    sans-serif;
}
button,
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  padding: 0 20px;
  border: 1px solid transparent;
  border-radius: 14px;
  background: var(--accent);
  color: #000;
  font: inherit;
  font-weight: 600;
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
button:disabled {
  opacity: 0.5;
  cursor: default;
}
dialog.card {
  width: min(420px, 100% - 32px);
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
dialog::backdrop {
  background: #0009;
}
