// Steps that component tests of the whole app share.

import { act, fireEvent, screen } from '@testing-library/react-native';
import { flushPromises } from './startTestApp';

/** Presses the topmost match, and renders the responses that follow. */
export async function pressText(text: string | RegExp): Promise<void> {
  fireEvent.press(screen.getAllByText(text).at(-1)!);
  await act(flushPromises);
}

export async function pressLabel(label: string | RegExp): Promise<void> {
  fireEvent.press(screen.getAllByLabelText(label).at(-1)!);
  await act(flushPromises);
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await act(flushPromises);
}

/** Starts on Map. */
export async function openMenuPage(name: string): Promise<void> {
  await pressLabel('Menu');
  await pressText(name);
}
