import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/base/IconButton';
import { createThemedStyles, SPACING } from '@/theme';

interface MediaFrameProps {
  onClose: () => void;
  children: ReactNode;
}

/** The dark full-screen overlay around a photo or the camera. */
export function MediaFrame({ onClose, children }: MediaFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  return (
    <View style={[styles.frame, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <StatusBar style="light" />
      <View style={styles.bar}>
        <IconButton variant="media" icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.media },
  bar: { padding: SPACING.sm },
}));
