import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { useIsCompact } from '@/hooks/useIsCompact';
import { createThemedStyles, RADIUS, SIZE, SPACING } from '@/theme';

import { AppText } from './AppText';
import { Row } from './Layout';
import { Touchable } from './Touchable';

const LABEL_PADDING = 5;

interface SegmentsProps<Value extends string> {
  label: string;
  values: readonly Value[];
  selectedValue: Value | null;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

/** Scrolls sideways when the labels do not fit. */
export function Segments<Value extends string>({
  label,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: SegmentsProps<Value>): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const paddingHorizontal = LABEL_PADDING * useWindowDimensions().fontScale;
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.track}
      contentContainerStyle={styles.content}
    >
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={styles.segment}
          >
            <Row
              justify="center"
              style={[styles.pill, { paddingHorizontal }, isSelected && styles.selectedPill]}
            >
              <AppText
                variant="captionStrong"
                color={isSelected ? 'accent' : 'textSecondary'}
                style={!isCompact && styles.largeLabel}
              >
                {getLabel(value)}
              </AppText>
            </Row>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexGrow: 0,
    flexShrink: 0,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceMuted,
  },
  content: { flexGrow: 1, paddingHorizontal: SPACING.xs },
  segment: {
    flexGrow: 1,
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    paddingVertical: SPACING.xs,
  },
  pill: { flexGrow: 1, borderRadius: RADIUS.card },
  selectedPill: { backgroundColor: colors.surface },
  largeLabel: { fontSize: 14 },
}));
