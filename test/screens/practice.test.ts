import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildCard, buildCards } from '../builders';
import { launchApp, renderApp, setWindowSize } from '../launchApp';
import { createDevice, executeSql, readStoredData } from '../testDevice';
import {
  doubleTapButton,
  getButton,
  pressButtons,
  pressControl,
  rateCards,
  startRound,
} from '../userActions';

describe('Practice setup', () => {
  test('says what the round holds and what waits', async () => {
    await launchApp({ cards: [...buildCards(12, 'red'), ...buildCards(5, 'yellow')] });
    await pressButtons('Start practice');
    expect(
      screen.getByText('This round has 10 Red cards. 2 Red and 5 Yellow wait for a later round.'),
    ).toBeOnTheScreen();
  });

  test('a chosen size applies to the round and not to the default', async () => {
    const device = await launchApp({ cards: buildCards(17, 'red') });
    await pressButtons('Start practice');
    await pressControl('radio', 'All 17');
    await pressButtons('Start');
    expect(screen.getByText('1 / 17')).toBeOnTheScreen();
    expect((await readStoredData(device)).settings.roundSize).toBe(10);
  });

  test('offers at most 50 cards', async () => {
    await launchApp({ cards: buildCards(51, 'red') });
    await pressButtons('Start practice');
    expect(screen.getByRole('radio', { name: 'Max 50' })).toBeOnTheScreen();
  });

  test('cannot start without a list', async () => {
    await launchApp({ cards: [buildCard()] });
    await pressButtons('Start practice', 'Deselect all');
    expect(getButton('Start')).toBeDisabled();
  });

  test('a double tap on Start creates one session', async () => {
    const device = await launchApp({ cards: [buildCard()] });
    await pressButtons('Start practice');
    await doubleTapButton('Start');
    expect((await readStoredData(device)).sessions).toHaveLength(1);
  });
});

describe('Practice', () => {
  test('mounts no answer before the reveal, on the next card too', async () => {
    await launchApp({ cards: buildCards(2, 'red') });
    await startRound();
    expect(screen.queryByText(/^red-/, { includeHiddenElements: true })).toBeNull();
    await rateCards('Green');
    expect(screen.queryByText(/^red-/, { includeHiddenElements: true })).toBeNull();
  });

  test('a double tap on a color rates one card', async () => {
    await launchApp({ cards: buildCards(3, 'red') });
    await startRound();
    await pressButtons('Reveal answer');
    await doubleTapButton('Green');
    expect(screen.getByText('2 / 3')).toBeOnTheScreen();
  });

  test('a failed rating keeps the revealed card for a retry', async () => {
    const { databaseStore } = await launchApp({ cards: buildCards(2, 'red') });
    await startRound();

    databaseStore.shouldFail = (sql) => sql === 'COMMIT';
    await rateCards('Green');
    expect(screen.getByRole('alert')).toHaveTextContent('Could not save – free some space');

    databaseStore.shouldFail = () => false;
    await pressButtons('Green');
    expect(screen.getByText('2 / 2')).toBeOnTheScreen();
  });

  test('skips a card that is deleted during the round', async () => {
    const device = await launchApp({ cards: buildCards(3, 'red') });
    await startRound();
    await executeSql(
      device,
      'DELETE FROM Card WHERE id = (SELECT cardId FROM SessionItem WHERE "order" = 1)',
    );
    await rateCards('Green');
    expect(screen.getByText('3 / 3')).toBeOnTheScreen();
  });

  test('keeps the revealed card when the phone rotates', async () => {
    await launchApp({ cards: buildCards(1, 'red') });
    await startRound();
    await pressButtons('Reveal answer');
    setWindowSize({ width: 844, height: 390 });
    expect(screen.getByText('red-1')).toBeOnTheScreen();
  });

  test('announces the answer and the rating', async () => {
    await launchApp({ cards: [buildCard({ answer: '山' })] });
    await startRound();
    const announceSpy = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
    await rateCards('Yellow');
    expect(announceSpy.mock.calls).toEqual([['Answer: 山'], ['Rated Yellow']]);
  });

  test('a round can be left while writes fail', async () => {
    const { databaseStore } = await launchApp({ cards: [buildCard()] });
    await startRound();
    databaseStore.shouldFail = (sql) => sql === 'COMMIT';
    await pressButtons('Quit', 'Quit round');
    expect(getButton('Start practice')).toBeOnTheScreen();
  });

  test('a quit without ratings is saved and skips the summary', async () => {
    const device = await launchApp({ cards: [buildCard()] });
    await startRound();
    await pressButtons('Quit', 'Quit round');
    expect(getButton('Start practice')).toBeOnTheScreen();
    expect((await readStoredData(device)).sessions).toMatchObject([{ status: 'ended_early' }]);
  });
});

describe('the revealed answer', () => {
  const REVEAL_STEPS = ['Start practice', 'Start', 'Reveal answer'];

  test('is spoken for an English card', async () => {
    const { spokenTexts } = await launchApp({ cards: [buildCard({ type: 'en', answer: 'hill' })] });
    await pressButtons(...REVEAL_STEPS, 'Say the answer');
    expect(spokenTexts).toEqual(['hill']);
  });

  test('has no speaker for a Chinese card', async () => {
    await launchApp({ cards: [buildCard({ type: 'zh' })] });
    await pressButtons(...REVEAL_STEPS);
    expect(screen.queryByRole('button', { name: 'Say the answer' })).toBeNull();
  });

  test('has no speaker without an on-device voice', async () => {
    const device = await createDevice({ cards: [buildCard({ type: 'en', answer: 'hill' })] });
    device.speech.findEnglishVoice = async () => null;
    await renderApp(device);
    await pressButtons(...REVEAL_STEPS);
    expect(screen.queryByRole('button', { name: 'Say the answer' })).toBeNull();
  });

  test('falls back to text when the stroke database fails', async () => {
    const device = await createDevice({ cards: [buildCard({ answer: '山' })] });
    device.strokeSource = { loadStrokes: () => Promise.reject(new Error('Injected failure')) };
    await renderApp(device);
    await pressButtons(...REVEAL_STEPS);
    expect(screen.getByText('山')).toBeOnTheScreen();
  });
});

describe('Round summary', () => {
  test('does not count Red to Red as a move', async () => {
    await launchApp({ cards: buildCards(2, 'red') });
    await startRound();
    await rateCards('Red', 'Yellow');
    expect(screen.getByText('1 card moved')).toBeOnTheScreen();
  });

  test('Practice again reuses the size', async () => {
    await launchApp({ cards: buildCards(5, 'red'), settings: { roundSize: 1 } });
    await pressButtons('Start practice', 'More', 'Start');
    await rateCards('Green', 'Green');
    await pressButtons('Practice again');
    expect(screen.getByText('1 / 2')).toBeOnTheScreen();
  });

  test('correcting the last Green rating enables Practice again', async () => {
    await launchApp({ cards: [buildCard()] });
    await startRound();
    await rateCards('Green');
    expect(getButton('Practice again')).toBeDisabled();

    await pressButtons('Change a color');
    await pressControl('radio', 'Move to Yellow');
    await pressButtons('Close');

    expect(getButton('Practice again')).toBeEnabled();
  });
});
