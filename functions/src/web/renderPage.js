import { DEFAULT_LANGUAGE } from '@cupside/domain';
import escapeHtml from 'escape-html';

/**
 * The shell of every web page. `bodyHtml` must hold no user text; `scriptName` and `stylesheetName` are files in `public/`.
 * Pages sit at top-level paths and use relative addresses, so they work under any path prefix.
 */
export function renderPage({
  title,
  bodyHtml,
  scriptName,
  stylesheetName,
  isWide = false,
  language = DEFAULT_LANGUAGE,
}) {
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${escapeHtml(title)} · Cupside</title>
<link rel="icon" href="assets/logo.svg">
<link rel="stylesheet" href="assets/base.css">
${stylesheetName ? `<link rel="stylesheet" href="assets/${stylesheetName}">` : ''}
${scriptName ? `<script type="module" src="assets/${scriptName}"></script>` : ''}
</head>
<body>
<header class="band"><img src="assets/logo.svg" alt="" width="40" height="40">Cupside</header>
<main class="${isWide ? 'wide' : 'narrow'}">${bodyHtml}</main>
</body>
</html>`;
}
