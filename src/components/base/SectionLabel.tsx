import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme';

import { AppText } from './AppText';

interface SectionLabelProps {
  /** Adds the spacing of a label that stands on the page, above a card. */
  isAboveCard?: boolean;
  children: string;
}

export function SectionLabel({ isAboveCard, children }: SectionLabelProps): ReactElement {
  return (
    <AppText
      role="heading"
      variant="captionStrong"
      color="textSecondary"
      style={isAboveCard && styles.aboveCard}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  aboveCard: { paddingHorizontal: SPACING.sm, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});
