import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Gradient } from '@/components/base/Gradient';
import { Column } from '@/components/base/Layout';
import { createThemedStyles, RADIUS, SPACING, useTheme } from '@/theme';

interface LoadingStateProps {
  message: string;
  /** From 0 to 1. Without it, a spinner is shown. */
  progress?: number;
  artwork?: ReactNode;
}

export function LoadingState({ message, progress, artwork }: LoadingStateProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = progress === undefined ? undefined : Math.round(progress * 100);
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={message}
      {...(percent !== undefined && {
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': percent,
      })}
      gap="md"
      align="center"
      justify="center"
      style={styles.state}
    >
      {artwork && <View style={styles.artwork}>{artwork}</View>}
      {percent === undefined ? (
        <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      ) : (
        <View style={styles.track}>
          <Gradient variant="brand" style={[styles.bar, { width: `${percent}%` }]} />
        </View>
      )}
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  state: { flexGrow: 1, padding: SPACING.xl },
  artwork: { marginBottom: SPACING.md },
  track: { alignSelf: 'stretch', borderRadius: RADIUS.pill, backgroundColor: colors.divider },
  bar: { minWidth: 10, height: 10, borderRadius: RADIUS.pill },
}));
