import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { flushUpdates } from './launchApp';

type Name = string | RegExp;
type Role = 'button' | 'radio' | 'checkbox' | 'tab';
type Element = ReturnType<typeof screen.getByRole>;

export function getButton(name: Name): Element {
  return screen.getByRole('button', { name });
}

/** FlashList recycles its rows and positions them absolutely, so tree order is not screen order. */
function getTopOffset(element: Element | null): number {
  if (element === null) return 0;
  const top = StyleSheet.flatten(element.props.style as StyleProp<ViewStyle>)?.top;
  return typeof top === 'number' ? top : getTopOffset(element.parent);
}

/** Returns the visible texts that match `pattern`, from top to bottom. */
export function getTexts(pattern: RegExp): unknown[] {
  return screen
    .getAllByText(pattern)
    .sort((left, right) => getTopOffset(left) - getTopOffset(right))
    .flatMap((element) => element.children);
}

async function pressElement(element: Element): Promise<void> {
  await userEvent.press(element);
  await flushUpdates();
}

export function pressControl(role: Role, name: Name): Promise<void> {
  return pressElement(screen.getByRole(role, { name }));
}

export async function pressButtons(...names: Name[]): Promise<void> {
  for (const name of names) await pressControl('button', name);
}

/** Both taps arrive before any asynchronous work of the first has finished. */
export async function doubleTapButton(name: Name): Promise<void> {
  const button = getButton(name);
  fireEvent.press(button);
  fireEvent.press(button);
  await flushUpdates();
}

export async function fillField(label: Name, text: string): Promise<void> {
  await userEvent.paste(screen.getByLabelText(label), text);
  await flushUpdates();
}

/** Selects by label, because a tab has the role `button` on iOS and `tab` on Android. */
export function openTab(name: string): Promise<void> {
  return pressElement(screen.getByLabelText(name));
}

export async function fillCard(cue: string, answer: string): Promise<void> {
  await fillField(/^Cue/, cue);
  await fillField(/^Answer/, answer);
}

export async function pasteBatch(text: string): Promise<void> {
  await pressButtons('Add cards', 'Batch import');
  await fillField(/^One card a line/, text);
}

export function startRound(): Promise<void> {
  return pressButtons('Start practice', 'Start');
}

export async function rateCards(...colorNames: ('Red' | 'Yellow' | 'Green')[]): Promise<void> {
  for (const colorName of colorNames) await pressButtons('Reveal answer', colorName);
}
