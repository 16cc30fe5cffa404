import escapeHtml from 'escape-html';

import type { OutgoingMail } from '../adapters/smtp';
import type { QueuedMail } from '../db/repositories/outbox';
import { renderDocument } from '../pages/document';

const CODE_STYLE = 'font-size:28px;font-weight:700;letter-spacing:3px;color:#28502E';

export function renderMail({ email, language, content }: QueuedMail, appUrl: string): OutgoingMail {
  const { subject, code, url = appUrl } = content;
  const paragraphs = code ? content.paragraphs.toSpliced(1, 0, code) : content.paragraphs;
  const htmlParagraphs = paragraphs.map(
    (text) => `<p style="${text === code ? CODE_STYLE : ''}">${escapeHtml(text)}</p>`,
  );
  const htmlLink = `<p><a style="color:#28502E" href="${escapeHtml(url)}">${escapeHtml(url)}</a></p>`;
  return {
    to: email,
    subject,
    text: [...paragraphs, url].join('\n\n'),
    html: renderDocument({ language, title: subject, bodyHtml: htmlParagraphs.join('') + htmlLink }),
  };
}
