import { escapeHtml } from '../../../domain/utils/escapeHtml';
import { CODE_LIFETIME_MINUTES } from '../../../domain/account/signIn';
import de from './locales/de.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import it from './locales/it.json';
import pt from './locales/pt.json';
import type { MailMessage } from './mailer';

type MailCopy = typeof en;

/** Keyed by primary language subtag. */
const COPY_BY_LANGUAGE = new Map<string, MailCopy>(Object.entries({ en, es, de, fr, it, pt }));

const COLORS = { page: '#f5f4f1', card: '#ffffff', text: '#14181c', muted: '#596066', brand: '#00e054' };
const FONT_FAMILY = "Barlow,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";

/** Tables and inline styles, since mail clients drop style sheets and most CSS layout. */
function renderHtml(copy: MailCopy, code: string, language: string): string {
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>${escapeHtml(copy.heading)}</title>
</head>
<body style="margin:0;padding:32px 16px;background:${COLORS.page}">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:440px;font-family:${FONT_FAMILY};color:${COLORS.text}">
<tr><td style="padding:20px 28px;border-radius:12px 12px 0 0;background:${COLORS.text};color:${COLORS.brand};font-size:24px;font-weight:700">bootnotes</td></tr>
<tr><td style="padding:28px;border-radius:0 0 12px 12px;background:${COLORS.card}">
<h1 style="margin:0 0 8px;font-size:22px">${escapeHtml(copy.heading)}</h1>
<p style="margin:0;font-size:16px;line-height:24px">${escapeHtml(copy.instruction)}</p>
<p style="margin:24px 0;padding:18px 0 18px 8px;border-radius:8px;background:${COLORS.page};font-size:38px;font-weight:700;letter-spacing:8px;text-align:center">${code}</p>
<p style="margin:0;font-size:15px;line-height:22px;color:${COLORS.muted}">${escapeHtml(copy.expiry)}</p>
</td></tr>
<tr><td style="padding:20px 28px;font-size:13px;line-height:19px;color:${COLORS.muted}">${escapeHtml(copy.warning)}</td></tr>
</table>
</body>
</html>`;
}

/** Falls back to English when `languageTag` is absent or has no locale file. */
export function createSignInCodeMail(email: string, code: string, languageTag?: string | null): MailMessage {
  const requestedLanguage = languageTag?.toLowerCase().split('-')[0] ?? 'en';
  const language = COPY_BY_LANGUAGE.has(requestedLanguage) ? requestedLanguage : 'en';
  const template = COPY_BY_LANGUAGE.get(language) ?? en;
  const copy: MailCopy = {
    ...template,
    subject: template.subject.replace('{{code}}', code),
    expiry: template.expiry.replace('{{minutes}}', String(CODE_LIFETIME_MINUTES)),
  };
  return {
    to: email,
    subject: copy.subject,
    text: [copy.instruction, code, copy.expiry, copy.warning].join('\n\n'),
    html: renderHtml(copy, code, language),
  };
}
