import { readFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { MOBILE_DIRECTORY } from './directories.js';
import { requireChromiumPath } from './prerequisites.js';

const ICON_SIZE = 1024;
const LOGO_COLOR = '#FFCC00';
const logo = readFileSync(path.join(MOBILE_DIRECTORY, 'src/assets/artwork/logo.svg'), 'utf8');

// Makes the logo's dark ink opaque white, and its yellow and white transparent.
const INK_FILTER = `<svg width="0" height="0" style="position:absolute"><filter id="ink" color-interpolation-filters="sRGB">
<feColorMatrix values="0 0 0 0 1  0 0 0 0 1  0 0 0 0 1  -1.1 0 0 1.1 0"/></filter></svg>`;

// Android shows only the middle two thirds of an adaptive icon.
const ICONS = {
  icon: { logoScale: 1, background: LOGO_COLOR },
  'adaptive-icon': { logoScale: 0.62, background: LOGO_COLOR },
  'monochrome-icon': { logoScale: 0.62, filter: 'url(#ink)' },
  'splash-icon': { logoScale: 1 },
};

const browser = await chromium.launch({ executablePath: requireChromiumPath() });
const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
for (const [name, { logoScale, background = 'transparent', filter = 'none' }] of Object.entries(ICONS)) {
  await page.setContent(`<style>
body{margin:0;height:100vh;display:grid;place-items:center;background:${background}}
main{filter:${filter}}main svg{display:block;width:${logoScale * 100}vw;height:auto}
</style>${INK_FILTER}<main>${logo}</main>`);
  await page.screenshot({ path: path.join(MOBILE_DIRECTORY, `assets/${name}.png`), omitBackground: true });
}
await browser.close();
