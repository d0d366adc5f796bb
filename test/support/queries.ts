import { screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

export type TextMatch = string | RegExp;

/** `name` is the label of the button or any one text inside it. */
export function getButton(name: TextMatch) {
  return screen.getByRole('button', { name });
}

/** Scopes queries to a pressable card or row. */
export function withinButton(name: TextMatch) {
  return within(getButton(name));
}

function getTextContent(node: ReactTestInstance | string): string {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}

/** Returns the visible texts that match `pattern`, in screen order. */
export function listTexts(pattern: RegExp): string[] {
  return screen.queryAllByText(pattern).map(getTextContent);
}

export function expectText(text: TextMatch) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}

export function expectNoText(text: TextMatch) {
  expect(screen.queryByText(text)).not.toBeOnTheScreen();
}

export function expectLabel(label: TextMatch) {
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
}

export function expectHeading(name: TextMatch) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

/** An announced message: a field error, an error banner or a toast. */
export function expectAlert(name: TextMatch) {
  expect(screen.getByRole('alert', { name })).toBeOnTheScreen();
}

export function expectFieldValue(label: string, value: string) {
  expect(screen.getByLabelText(label)).toHaveProp('value', value);
}

/** Returns the colour that `element` is drawn on. */
export function getBackgroundColor(element: ReactTestInstance): string {
  return (
    StyleSheet.flatten(element.props.style)?.backgroundColor ?? getBackgroundColor(element.parent!)
  );
}

export function expectSaveFailure() {
  expectAlert(/^Couldn't save/);
}
