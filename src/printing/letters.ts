import { formatNameAndClass } from '@/domain/labels';
import { i18n } from '@/i18n';
import type { Output, RawInput } from '@contract/endpoints';
import { FORMATTERS } from '@contract/formatting';
import { LANGUAGES } from '@contract/vocabulary';

import { renderElement, renderPrintedPage } from './page';

/** One page per pupil, in all three languages, because the school does not know each family's. */
export function renderLetters(
  kind: RawInput<'issueLetters'>['kind'],
  { letters, expiresAt, appUrl }: Output<'issueLetters'>,
): string {
  const pages = letters.map(({ pupil, codes }) => {
    const instructions = LANGUAGES.map((language) => {
      const t = i18n.getFixedT(language);
      const values = {
        name: pupil.firstName,
        studentNumber: pupil.studentNumber,
        url: appUrl,
        expiry: FORMATTERS[language].formatDateTime(expiresAt),
      };
      return renderElement('h2', t(`letters.${kind}.heading`)) + renderElement('p', t(`letters.${kind}.body`, values));
    });
    const parts = [
      renderElement('p', 'Forschett'),
      renderElement('h1', formatNameAndClass(pupil)),
      ...codes.map((code) => renderElement('p', code, 'code')),
      ...instructions,
    ];
    return `<section>${parts.join('')}</section>`;
  });
  return renderPrintedPage(i18n.t(`letters.${kind}.title`), pages);
}
