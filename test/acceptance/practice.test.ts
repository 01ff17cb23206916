import { screen } from '@testing-library/react-native';

import { buildCard, buildCards } from '../builders';
import { launchApp } from '../launchApp';
import { readStoredData } from '../testDevice';
import { getButton, pressButtons, pressControl, rateCards, startRound } from '../userActions';

test('4. a round of 10 draws only Red cards when 12 are Red', async () => {
  const device = await launchApp({
    cards: [...buildCards(20, 'green'), ...buildCards(5, 'yellow'), ...buildCards(12, 'red')],
  });

  await startRound();

  expect(screen.getByText('1 / 10')).toBeOnTheScreen();
  const { sessionItems } = await readStoredData(device);
  expect(sessionItems.map((item) => item.fromColor)).toEqual(Array(10).fill('red'));
});

test('5. a round has 3 cards when only 3 are Red or Yellow', async () => {
  await launchApp({ cards: [...buildCards(2, 'red'), ...buildCards(1, 'yellow')] });

  await startRound();

  expect(screen.getByText('1 / 3')).toBeOnTheScreen();
});

test('6. the color buttons appear only after Reveal answer', async () => {
  await launchApp({ cards: [buildCard()] });

  await startRound();
  expect(screen.queryAllByRole('button', { name: /Red|Yellow|Green/ })).toHaveLength(0);

  await pressButtons('Reveal answer');
  expect(screen.queryAllByRole('button', { name: /Red|Yellow|Green/ })).toHaveLength(3);
});

test('7. a card rated Green moves to Green, counts a review and is not drawn again', async () => {
  await launchApp({
    cards: [buildCard({ answer: '山', reviewCount: 2 }), ...buildCards(1, 'yellow')],
    settings: { roundSize: 1 },
  });

  await startRound();
  await rateCards('Green');

  await pressButtons('Home', 'Green 1', '山');
  expect(screen.getByRole('group', { name: 'Times reviewed 3' })).toBeOnTheScreen();
  await pressButtons('Close', 'Practice these cards');
  await pressControl('radio', '10');
  await pressButtons('Start');
  expect(screen.getByText('1 / 1')).toBeOnTheScreen();
  expect(screen.getByText('词1')).toBeOnTheScreen();
});

test('8. Start is disabled with an explanation when every card is Green', async () => {
  await launchApp({ cards: buildCards(3, 'green') });

  expect(getButton('Start practice')).toBeDisabled();
  expect(
    screen.getByText('Everything is Green – add cards or move some back to Red.'),
  ).toBeOnTheScreen();
});
