import * as cardTextModule from '@/components/cards/CardText';
import * as colorBadgesModule from '@/components/colors/ColorBadges';

import { buildCards } from '../builders';
import { launchApp } from '../launchApp';
import { fillField, openTab, pressButtons, rateCards } from '../userActions';

const SEED = { cards: buildCards(2, 'red') };

test('a rating runs no query for a hidden screen', async () => {
  const { databaseStore } = await launchApp(SEED);
  await pressButtons('Red 2', 'Practice these cards', 'Start');
  databaseStore.statements = [];

  await rateCards('Green');

  const readTables = databaseStore.statements.flatMap(
    ({ sql }) => /FROM (\w+)/.exec(sql)?.[1] ?? [],
  );
  expect(readTables).toEqual(['SessionItem', 'Settings']);
});

test('a rating renders no row of the hidden Card box', async () => {
  const renderSpy = jest.spyOn(cardTextModule, 'CardText');
  await launchApp(SEED);
  await pressButtons('Red 2', 'Practice these cards', 'Start');
  expect(renderSpy).toHaveBeenCalled();
  renderSpy.mockClear();

  await rateCards('Green');

  expect(renderSpy).not.toHaveBeenCalled();
});

test('a search renders no row of the hidden Lists screen', async () => {
  const renderSpy = jest.spyOn(colorBadgesModule, 'CountBadges');
  await launchApp(SEED);
  await openTab('Lists');
  await pressButtons('All cards');
  expect(renderSpy).toHaveBeenCalled();
  renderSpy.mockClear();

  await fillField('Search cue or answer', 'red-1');

  expect(renderSpy).not.toHaveBeenCalled();
});
