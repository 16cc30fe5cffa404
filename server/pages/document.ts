import escapeHtml from 'escape-html';

import type { Language } from '@contract/vocabulary';

type DocumentParts = { language: Language; title: string; bodyHtml: string; headHtml?: string };

/** The frame of mails and of the checkout return page. Styles are inline, because mail clients drop others. */
export function renderDocument({ language, title, bodyHtml, headHtml = '' }: DocumentParts): string {
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>${headHtml}
</head>
<body style="margin:0;padding:24px 16px;background:#EFF6E0;color:#1C2A1E;font:16px/1.45 system-ui,Arial,sans-serif">
<div role="main" style="max-width:480px;margin:0 auto;padding:24px;background:#F7FAEF;border:1px solid #DCE3D1;border-radius:22px">
<p style="margin:0;font-weight:700;color:#28502E">Forschett</p>
<h1 style="margin:8px 0 16px;font-size:22px;line-height:1.25">${escapeHtml(title)}</h1>
${bodyHtml}
</div>
</body>
</html>`;
}
