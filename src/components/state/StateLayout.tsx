import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Gradient } from '@/components/base/Gradient';
import { Icon, type IconName } from '@/components/base/Icon';
import { Column } from '@/components/base/Layout';
import { RADIUS, SPACING } from '@/theme';

interface StateLayoutProps {
  artwork: ReactNode;
  title: string;
  message: string;
  /** The buttons to the next step. */
  children?: ReactNode;
}

/** An empty, error, denied or success state, centred in the remaining space of its page. */
export function StateLayout({ artwork, title, message, children }: StateLayoutProps): ReactElement {
  return (
    <Column gap="xxl" justify="center" style={styles.state}>
      <Column align="center">{artwork}</Column>
      <Column gap="sm">
        <AppText role="heading" variant="subtitle" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </Column>
      {children && <Column gap="md">{children}</Column>}
    </Column>
  );
}

export function IconArtwork({ icon }: { icon: IconName }): ReactElement {
  return (
    <Gradient variant="soft" style={styles.circle}>
      <Gradient variant="brand" style={styles.tile}>
        <Icon name={icon} size={36} color="onBrand" />
      </Gradient>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, padding: SPACING.lg },
  circle: { padding: 36, borderRadius: RADIUS.pill },
  tile: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
  },
});
