import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, RADIUS, SHADOW, SPACING } from '@/theme';

import { AppText } from './AppText';
import { Divider, Row } from './Layout';

interface CardHeadingProps {
  title: string;
  /** A caption or a control at the end of the title row. */
  accessory?: ReactNode;
}

export function CardHeading({ title, accessory }: CardHeadingProps): ReactElement {
  return (
    <Row wrap gap="xs" justify="space-between">
      <AppText role="heading" variant="cardTitle">
        {title}
      </AppText>
      {typeof accessory === 'string' ? (
        <AppText variant="caption" color="textSecondary" align="right">
          {accessory}
        </AppText>
      ) : (
        accessory
      )}
    </Row>
  );
}

interface CardProps extends Partial<CardHeadingProps> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Card({ title, accessory, style, children }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {title !== undefined && <CardHeading title={title} accessory={accessory} />}
      {children}
    </View>
  );
}

interface CardRowProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** One row of a virtualised list whose rows together form a card. */
export function CardRow({ index, rowCount, children }: CardRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.row, index === 0 && styles.firstRow, index === rowCount - 1 && styles.lastRow]}
    >
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: isDark ? undefined : SHADOW.card,
  },
  row: { overflow: 'hidden', backgroundColor: colors.surface },
  firstRow: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
