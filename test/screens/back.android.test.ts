import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { buildCard } from '../builders';
import { flushUpdates, launchApp } from '../launchApp';
import { pressButtons, startRound } from '../userActions';

async function pressBack(): Promise<void> {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await flushUpdates();
}

beforeEach(() => launchApp({ cards: [buildCard()] }));

test('Back closes a sheet and stays on the screen', async () => {
  await pressButtons('Red 1', 'Options for 山');
  await pressBack();
  expect(screen.getByRole('heading', { name: 'All cards' })).toBeOnTheScreen();
});

test('Back ends a selection and stays on the screen', async () => {
  await pressButtons('Red 1', 'Options for 山', 'Select several');
  await pressBack();
  expect(screen.getByRole('heading', { name: 'All cards' })).toBeOnTheScreen();
});

test('Back during a round asks as Quit does', async () => {
  await startRound();
  await pressBack();
  expect(screen.getByText('Quit this round?')).toBeOnTheScreen();
});

test('Back closes the quit dialog and continues the round', async () => {
  await startRound();
  await pressButtons('Quit');
  await pressBack();
  expect(screen.getByText('1 / 1')).toBeOnTheScreen();
});
