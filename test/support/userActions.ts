import { act, fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { DeviceEventEmitter, Platform } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import { TRANSITION_MS } from '@/theme';

import { getButton, type TextMatch } from './queries';

export const APP_STATE_EVENT = 'appStateChange';

/** The longest chain of timers: a sheet closes, its modal is dismissed, a request reports. */
const IDLE_STEP_COUNT = 3;

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function waitForIdle() {
  for (let step = 0; step < IDLE_STEP_COUNT; step += 1) await advanceTime(TRANSITION_MS);
}

/** Runs `trigger` and waits until the app has finished responding to it. */
export async function runEvent(trigger: () => unknown) {
  await act(async () => void trigger());
  await waitForIdle();
}

export async function pressElement(element: ReactTestInstance) {
  await runEvent(() => fireEvent.press(element));
}

export async function pressButton(name: TextMatch) {
  await pressElement(getButton(name));
}

/** Both taps arrive before the next render. */
export async function doublePressButton(name: TextMatch) {
  const button = getButton(name);
  await runEvent(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export async function selectOption(name: TextMatch) {
  await pressElement(screen.getByRole('radio', { name }));
}

export async function openTab(name: string) {
  await pressElement(screen.getByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name }));
}

export async function enterText(label: string, text: string) {
  await runEvent(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export async function pasteText(text: string) {
  jest.mocked(getStringAsync).mockResolvedValueOnce(text);
  await pressButton('Paste');
}

/** `date`, such as "5 January 2027", must be in the month that the picker opens on. */
export async function pickDate(fieldName: TextMatch, date: string) {
  await pressButton(fieldName);
  await selectOption(date);
}

export async function returnToForeground() {
  await runEvent(() => DeviceEventEmitter.emit(APP_STATE_EVENT, 'active'));
}
