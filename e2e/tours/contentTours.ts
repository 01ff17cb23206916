import type { Card } from '@/domain/card/card';
import { buildCard, buildList } from '@/test/builders';

import type { Tour } from './tour';

const ANSWER_CARDS: Record<string, Partial<Card>> = {
  word: { cue: 'pú tao', answer: '葡萄', note: 'Don’t forget the dot in 葡' },
  character: { cue: 'tā（女）', answer: '她' },
  idiom: { cue: 'zhuāng mú zuò yàng', answer: '装模作样' },
  'without-data': { cue: 'wángxiǎoyuè', answer: '王小玥' },
  sentence: {
    cue: 'bái rì yī shān jìn, huáng hé rù hǎi liú. yù qióng qiān lǐ mù, gèng shàng yì céng lóu. zhè shǒu shī gào su wǒ men, zhàn de gāo cái kàn de yuǎn.',
    answer: '白日依山尽，黄河入海流。欲穷千里目，更上一层楼。这首诗告诉我们，站得高才看得远。',
  },
  english: { type: 'en', cue: '图书馆', answer: 'library', note: 'Two r’s: lib-ra-ry' },
  phrase: {
    type: 'en',
    cue: '星期三我要去放风筝。',
    answer: 'I am going to fly my first kite on Wednesday.',
  },
};

export const tourAnswers: Tour = async (app, visitState) => {
  const cards = Object.entries(ANSWER_CARDS).map(([id, card]) => buildCard({ id, ...card }));
  // Headless Chromium has no voice, and the speaker button needs one.
  await app.page.addInitScript(() => {
    speechSynthesis.getVoices = () => [
      { voiceURI: 'voice', name: 'Voice', lang: 'en-US', default: true, localService: true },
    ];
  });
  // Rounds of one card draw the cards in insertion order.
  await app.launchSeeded({ cards, settings: { roundSize: 1 } });
  await app.startRound();
  for (const { id } of cards) {
    await app.revealAnswer();
    await visitState(id);
    if (id === 'word') {
      await app.pressButton(app.t('strokes.open', { character: '葡' }));
      await app.getText(app.t('strokes.position', { position: 4, total: 12 })).waitFor();
      await visitState('stroke-order');
      await app.closeOverlay();
    }
    await app.pressRating('yellow');
    await app.pressButton(app.t('summary.again'));
  }
};

export const tourLongText: Tour = async (app, visitState) => {
  const { t } = app;
  const name = 'W'.repeat(20) + '词'.repeat(20);
  const cue = 'zhuāng '.repeat(28) + 'yàng';
  await app.launchSeeded({
    lists: [buildList({ name }), buildList({ id: 'list-2', name: 'Week 4' })],
    cards: [
      buildCard({ cue, answer: '装模作样'.repeat(50), note: 'note '.repeat(100), redCount: 12 }),
    ],
    settings: { lastScopeListIds: ['list-2'] },
  });
  await visitState('home-empty-scope');
  await app.pressRow('Week 4');
  await visitState('scope-sheet');
  await app.pressRow(name, 'radio');
  await visitState('home');
  await app.openBox('red');
  await visitState('card-box');
  await app.pressButton(t('common.options', { name }));
  await app.pressButton(t('lists.delete'));
  await visitState('delete-list-dialog');
  await app.closeOverlay(t('common.cancel'));
  await app.pressRow(cue);
  await visitState('edit-card');
  await app.pressButton(t('common.close'));

  await app.pressButton(t('cardBox.practiceList'));
  await app.pressButton(t('setup.start'));
  await visitState('step-1');
  await app.revealAnswer();
  await visitState('step-2');
  await app.pressRating('yellow');
  await visitState('summary');
};
