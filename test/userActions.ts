import { act, screen, userEvent } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { OPEN_KEYBOARD, useFakeKeyboardState } from './fakeKeyboard';

/** Waits for the button and presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** Waits for the field and replaces its text. */
export async function fillField(label: string, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** Presses Android's back button. It has no effect under the iOS preset. */
export async function pressAndroidBackButton(): Promise<void> {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

export async function openKeyboard(): Promise<void> {
  await act(async () => useFakeKeyboardState.setState(OPEN_KEYBOARD));
}
