import { readFileSync } from 'node:fs';

import { renderApiReference } from '../../scripts/apiReference';

it('docs/api-reference.md matches the contract; `npm run docs:api` updates it', () => {
  expect(readFileSync('docs/api-reference.md', 'utf8')).toBe(renderApiReference());
});
