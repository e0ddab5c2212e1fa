import { readFileSync } from 'node:fs';

import { LEGAL_PAGES } from '../src/features/settings/legalPages';

test('the policy that is hosted says just what the app’s own page says', () => {
  const blocks = readFileSync('docs/privacy.md', 'utf8')
    .split(/\n\s*\n/)
    .map((block) => block.trim().replace(/\s+/g, ' '));
  const parts = Object.entries(LEGAL_PAGES.privacy.parts).flatMap(([heading, text]) => [
    `## ${heading}`,
    text,
  ]);
  expect(blocks).toEqual(['# Evendraw privacy policy', ...parts]);
});
