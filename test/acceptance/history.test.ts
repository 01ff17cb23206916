import { screen } from '@testing-library/react-native';

import { buildCards } from '../builders';
import { launchApp } from '../launchApp';
import { getButton, openTab, pressButtons, rateCards, startRound } from '../userActions';

test('9. History shows a completed round with its counts and color changes', async () => {
  await launchApp({ cards: buildCards(3, 'red') });
  await startRound();
  await rateCards('Yellow', 'Green', 'Green');
  await pressButtons('Home');

  await openTab('History');
  await pressButtons(/^Week 3, .*, 3 cards, 0 Red, 1 Yellow, 2 Green$/);

  expect(screen.getAllByRole('group', { name: /Red to Yellow$/ })).toHaveLength(1);
  expect(screen.getAllByRole('group', { name: /Red to Green$/ })).toHaveLength(2);
});

test('10. quitting keeps the 4 ratings and saves the session as ended early', async () => {
  await launchApp({ cards: buildCards(10, 'red') });
  await startRound();
  await rateCards('Yellow', 'Green', 'Green', 'Green');

  await pressButtons('Quit', 'Quit round', 'Home');

  expect(getButton('Yellow 1')).toBeOnTheScreen();
  expect(getButton('Green 3')).toBeOnTheScreen();
  await openTab('History');
  expect(getButton(/4 of 10 cards, .*, Ended early$/)).toBeOnTheScreen();
});
