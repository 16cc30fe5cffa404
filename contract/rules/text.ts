/** Lower case without accents, with single spaces: the form in which searches and headers compare. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/ß/g, 'ss')
    .replace(/œ/g, 'oe')
    .replace(/[’`]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

/** Only the letters and digits of `normalizeText`. */
export function compactText(text: string): string {
  return normalizeText(text).replace(/[^a-z0-9]/g, '');
}

/** Pupils type their own class, so `5c2` and `5 C2` must name the class `5C2`. */
export function isSameClass(first: string | null | undefined, second: string): boolean {
  if (!first) return false;
  return normalizeText(first).replace(/ /g, '') === normalizeText(second).replace(/ /g, '');
}
