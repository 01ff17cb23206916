import { en } from '@/locales/en';
import { buildCard } from '@/test/builders';

import { renderWorksheet } from './renderWorksheet';

const LABELS = { ...en.worksheet, title: 'Week 3' };

test('escapes markup in the title, cues and answers', () => {
  const cards = [
    buildCard({ type: 'zh', cue: '<b>&"', answer: '山<b>' }),
    buildCard({ type: 'en', cue: '<b>', answer: '<b>' }),
  ];
  const html = renderWorksheet(cards, { ...LABELS, title: '<b>' }, '');
  expect(html).not.toContain('<b>');
  expect(html).toContain('&#60;b&#62;&#38;&#34;');
});

test('an answer appears only in the answers section', () => {
  const html = renderWorksheet([buildCard({ answer: '山' })], LABELS, '');
  expect(html.split('<section class="answers">').map((part) => part.includes('山'))).toEqual([
    false,
    true,
  ]);
});

test('omits a section without cards', () => {
  expect(renderWorksheet([buildCard({ type: 'zh' })], LABELS, '')).not.toContain(
    'Write the English',
  );
});
