import type { Language } from '@domain/looks';

import type { Letter } from './wording/wording';

// Each colour has a letter in it, so that no mail app mistakes one for the six-digit code.
const STYLE = {
  page: 'margin:0;padding:32px 16px;background:#f2f5f1;color:#1d2b24;font:16px/1.5 Helvetica,Arial,sans-serif',
  card: 'max-width:440px;margin:0 auto;padding:32px;border-radius:24px;background:#fff;word-break:break-word',
  brand: 'margin:0 0 24px;color:#44705f;font:bold 20px Georgia,serif',
  heading: 'margin:0 0 12px;font:bold 26px/1.2 Georgia,serif',
  code: 'margin:24px 0;padding:16px;border-radius:16px;background:#ddede2;text-align:center;font:bold 30px Menlo,Consolas,monospace;letter-spacing:5px',
  footnote: 'margin:24px 0 0;color:#5a665f;font-size:14px',
};

const escaped = (text: string) => text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

export const asText = ({ heading, body, code, footnote }: Letter) =>
  [heading, body, code, footnote].filter(Boolean).join('\n\n');

export const asHtml = ({ heading, body, code, footnote }: Letter, language: Language) => `<!doctype html>
<html lang="${language}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>Tidyfinch</title></head>
<body style="${STYLE.page}">
<div style="${STYLE.card}">
<p style="${STYLE.brand}">Tidyfinch</p>
<h1 style="${STYLE.heading}">${escaped(heading)}</h1>
<p>${escaped(body)}</p>
${code ? `<p style="${STYLE.code}">${escaped(code)}</p>` : ''}
<p style="${STYLE.footnote}">${escaped(footnote)}</p>
</div>
</body>
</html>`;
