import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { SPACING } from '@/theme';

/** Keyboard behaviour for every vertical scroll view and list. */
export const SCROLL_PROPS = {
  automaticallyAdjustKeyboardInsets: true,
  keyboardDismissMode: 'interactive',
  keyboardShouldPersistTaps: 'handled',
  tabIndex: 0,
} as const satisfies ScrollViewProps;

/** Keeps about two screens of rows mounted on each side of the viewport. */
export const LIST_PROPS = { ...SCROLL_PROPS, initialNumToRender: 8, windowSize: 5 };

interface ScrollPageProps {
  layout?: keyof typeof pageStyles;
  children: ReactNode;
}

export function ScrollPage({ layout = 'cards', children }: ScrollPageProps): ReactElement {
  return (
    <ScrollView {...SCROLL_PROPS} contentContainerStyle={pageStyles[layout]}>
      {children}
    </ScrollView>
  );
}

export const pageStyles = StyleSheet.create({
  cards: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
  rows: { flexGrow: 1, padding: SPACING.lg },
  form: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.xl, paddingTop: SPACING.sm },
});
