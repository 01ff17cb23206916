import { screen, userEvent } from '@testing-library/react-native';

import { buildCard, buildList, buildSession, buildSessionItem, type Seed } from '../builders';
import { flushUpdates, launchApp } from '../launchApp';
import { readStoredData, type TestDevice } from '../testDevice';
import { doubleTapButton, fillCard, fillField, getButton, pressButtons } from '../userActions';

async function openAddCard(seed: Seed = { lists: [buildList()] }): Promise<TestDevice> {
  const device = await launchApp(seed);
  await pressButtons('Add cards', 'One card');
  return device;
}

async function typeCueWithoutBlur(text: string): Promise<void> {
  await userEvent.type(screen.getByLabelText(/^Cue/), text, { skipBlur: true });
  await flushUpdates();
}

describe('Add card', () => {
  test.each([
    ['The cue is missing', '', '山'],
    ['The cue is longer than 200 characters', 'a'.repeat(201), '山'],
    ['The answer needs at least one Chinese character', 'shān', 'hill'],
  ])('blocks saving with "%s"', async (message, cue, answer) => {
    await openAddCard();
    await fillCard(cue, answer);
    await pressButtons('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(screen.getByLabelText(/^Answer/)).toHaveDisplayValue(answer);
  });

  test('asks for the first list and then saves', async () => {
    await openAddCard({});
    await fillCard('shān', '山');
    await pressButtons('Save');
    await fillField('List name', 'Week 3');
    await pressButtons('Create list');
    expect(getButton('Red 1')).toBeOnTheScreen();
  });

  test('Save and add next clears the fields', async () => {
    await openAddCard();
    await fillCard('shān', '山');
    await pressButtons('Save and add next');
    expect(screen.getByLabelText(/^Cue/)).toHaveDisplayValue('');
    expect(screen.getByLabelText(/^Answer/)).toHaveDisplayValue('');
  });

  test('a double tap on Save adds one card', async () => {
    await openAddCard();
    await fillCard('shān', '山');
    await doubleTapButton('Save');
    expect(getButton('Red 1')).toBeOnTheScreen();
  });

  test('a duplicate is added after Save anyway', async () => {
    await openAddCard({ cards: [buildCard({ cue: 'shān', answer: '山' })] });
    await fillCard('Shan1', '山');
    await pressButtons('Save', 'Save anyway');
    expect(getButton('Red 2')).toBeOnTheScreen();
  });

  test('warns about a cue that has another answer in the list', async () => {
    await openAddCard({ cards: [buildCard({ cue: 'tā', answer: '他' })] });
    await fillCard('tā', '她');
    expect(screen.getByRole('alert')).toHaveTextContent(/the same cue for 他/);
  });

  test('warns about a cue that contains the answer', async () => {
    await openAddCard();
    await fillCard('shān 山', '山');
    expect(screen.getByRole('alert')).toHaveTextContent('The cue gives away the answer.');
  });

  test('a failed save shows the message and keeps the form', async () => {
    const { databaseStore } = await openAddCard();
    await fillCard('shān', '山');
    databaseStore.shouldFail = (sql) => sql === 'COMMIT';
    await pressButtons('Save and add next');
    expect(screen.getByRole('alert')).toHaveTextContent('Could not save – free some space');
    expect(screen.getByLabelText(/^Cue/)).toHaveDisplayValue('shān');
  });

  test('leaving with typed text asks first', async () => {
    await openAddCard();
    await fillCard('shān', '');
    await pressButtons('Close', 'Keep editing');
    expect(screen.getByLabelText(/^Cue/)).toHaveDisplayValue('shān');
  });
});

describe('the Pinyin cue', () => {
  test('is not rewritten during typing', async () => {
    await openAddCard();
    await typeCueWithoutBlur('lv4 se4');
    expect(screen.getByLabelText(/^Cue/)).toHaveDisplayValue('lv4 se4');
  });

  test('converts tone numbers on blur', async () => {
    await openAddCard();
    await fillField(/^Cue/, 'lv4 se4');
    expect(screen.getByLabelText(/^Cue/)).toHaveDisplayValue('lǜ sè');
  });

  test('takes a tone from the tone bar', async () => {
    await openAddCard();
    await typeCueWithoutBlur('chí tang');
    await pressButtons('táng');
    expect(screen.getByLabelText(/^Cue/)).toHaveDisplayValue('chí táng');
  });
});

describe('Edit card', () => {
  async function openGreenCard(): Promise<TestDevice> {
    const device = await launchApp({
      cards: [buildCard({ color: 'green', reviewCount: 5, redCount: 2 })],
      sessions: [buildSession()],
      sessionItems: [buildSessionItem({ toColor: 'yellow', ratedAt: '2027-01-05T20:00:00.000Z' })],
    });
    await pressButtons('Green 1', '山');
    return device;
  }

  test('keeps the color', async () => {
    await openGreenCard();
    await fillCard('gāo shān', '高山');
    await pressButtons('Save');
    expect(screen.getByRole('tab', { name: 'Green 1' })).toBeSelected();
    expect(getButton('高山')).toBeOnTheScreen();
  });

  test('shows the saved text when it is opened again', async () => {
    await openGreenCard();
    await fillCard('gāo shān', '高山');
    await pressButtons('Save', '高山');
    expect(screen.getByLabelText(/^Answer/)).toHaveDisplayValue('高山');
  });

  test('Reset to Red keeps the counters', async () => {
    const device = await openGreenCard();
    await pressButtons('Reset to Red');
    expect((await readStoredData(device)).cards).toMatchObject([
      { color: 'red', reviewCount: 5, redCount: 2 },
    ]);
  });

  test('shows the recent ratings with their dates', async () => {
    await openGreenCard();
    expect(screen.getByRole('listitem', { name: 'Yellow, Jan 5' })).toBeOnTheScreen();
  });

  test('Delete card returns to the Card box', async () => {
    await openGreenCard();
    await pressButtons('Delete card', 'Delete');
    expect(screen.getByText('No Green cards')).toBeOnTheScreen();
  });

  test('asks before an edit makes a duplicate', async () => {
    await launchApp({
      cards: [buildCard(), buildCard({ id: 'card-2', cue: 'huā', answer: '花' })],
    });
    await pressButtons('Red 2', '花');
    await fillCard('shān', '山');
    await pressButtons('Save');
    expect(screen.getByText('Already in this list')).toBeOnTheScreen();
  });
});
