import type { ReactElement } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';

import { SPACING, useTheme } from '@/theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

interface RowProps extends ColumnProps {
  wrap?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  fill,
  style,
  ...viewProps
}: ColumnProps): ReactElement {
  const layout = { gap: gap && SPACING[gap], alignItems: align, justifyContent: justify };
  return <View {...viewProps} style={[layout, fill && styles.fill, style]} />;
}

export function Row({ align = 'center', wrap, style, ...columnProps }: RowProps): ReactElement {
  return <Column {...columnProps} align={align} style={[styles.row, wrap && styles.wrap, style]} />;
}

export function Divider(): ReactElement {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.divider }} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
