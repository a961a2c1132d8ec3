import escapeHtml from 'escape-html';
import { getTranslator } from '../i18n/getTranslator.js';
import { CODE_LIFETIME_MINUTES } from './signInCodes.js';

const FONT_FAMILY = "Outfit,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";

// Mail clients support only tables and inline styles reliably, and often block images.
function renderHtml({ language, code, ...texts }) {
  const renderText = (name) => escapeHtml(texts[name]);
  return `<!doctype html>
<html lang="${language}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1"><title>${renderText('subject')}</title></head>
<body style="margin:0;background:#F5F7FA">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0"><tr><td align="center" style="padding:24px 16px">
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px;font-family:${FONT_FAMILY};color:#111111">
    <tr><td style="padding:20px 28px;border-radius:20px 20px 0 0;background:#FFCC00;color:#000000;font-size:24px;font-weight:800">${renderText('appName')}</td></tr>
    <tr><td style="padding:28px;border:1px solid #E5E7EB;border-top:0;border-radius:0 0 20px 20px;background:#FFFFFF">
      <h1 style="margin:0 0 8px;font-size:24px;font-weight:800">${renderText('heading')}</h1>
      <p style="margin:0 0 20px;font-size:16px;line-height:24px;color:#5F6368">${renderText('instruction')}</p>
      <p style="margin:0 0 12px;padding:20px 0 20px 8px;border-radius:14px;background:#111419;color:#FFCC00;font-size:36px;font-weight:800;letter-spacing:8px;text-align:center">${code}</p>
      <p style="margin:0 0 24px;font-size:14px;font-weight:600;text-align:center">${renderText('validity')}</p>
      <p style="margin:0;padding-top:20px;border-top:1px solid #E5E7EB;font-size:14px;line-height:20px;color:#5F6368">${renderText('warning')}</p>
    </td></tr>
    <tr><td align="center" style="padding:16px;font-size:12px;color:#5F6368">${renderText('tagline')}</td></tr>
  </table>
</td></tr></table>
</body>
</html>`;
}

/** Returns the mail's `{ subject, text, html }`. */
export function buildSignInMail({ code, language: requestedLanguage }) {
  const { t, language } = getTranslator(requestedLanguage);
  const texts = {
    appName: t('appName'),
    subject: t('signInMail.subject', { code }),
    heading: t('signInMail.heading'),
    instruction: t('signInMail.instruction'),
    validity: t('signInMail.validity', { count: CODE_LIFETIME_MINUTES }),
    warning: t('signInMail.warning'),
    tagline: t('signInMail.tagline'),
  };
  return {
    subject: texts.subject,
    text: [texts.heading, code, `${texts.instruction} ${texts.validity}`, texts.warning, texts.appName].join('\n\n'),
    html: renderHtml({ language, code, ...texts }),
  };
}
