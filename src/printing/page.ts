import escapeHtml from 'escape-html';

const STYLES = `
  @page { size: A4; margin: 18mm; }
  body { font: 11pt/1.4 Helvetica, Arial, sans-serif; color: black; }
  h1 { font-size: 20pt; margin: 0 0 4mm; }
  h2 { font-size: 12pt; margin: 6mm 0 1mm; break-after: avoid; }
  p { margin: 0 0 2mm; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  td { padding: 1mm 2mm 1mm 0; border-bottom: 0.2mm solid gray; }
  section + section { break-before: page; }
  .code { margin: 4mm 0; padding: 4mm; border: 0.4mm solid black; border-radius: 4mm; font: bold 20pt monospace; text-align: center; }`;

/** An element whose content is plain text. */
export function renderElement(tag: 'h1' | 'h2' | 'p' | 'td' | 'title', text: string, className = ''): string {
  return `<${tag} class="${className}">${escapeHtml(text)}</${tag}>`;
}

export function renderTable(rows: string[][]): string {
  return `<table>${rows.map((cells) => `<tr>${cells.map((cell) => renderElement('td', cell)).join('')}</tr>`).join('')}</table>`;
}

export function renderPrintedPage(title: string, htmlParts: string[]): string {
  return `<!doctype html><meta charset="utf-8">${renderElement('title', title)}<style>${STYLES}</style>${htmlParts.join('')}`;
}
