import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/base/AppText';
import { Gradient } from '@/components/base/Gradient';
import { TabTitle } from '@/components/base/Header';
import { Column } from '@/components/base/Layout';
import { ShelfArtwork } from '@/components/domain/ShelfArtwork';
import { SPACING } from '@/theme';

export function SettingsHeader(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Gradient variant="soft" style={[styles.header, { paddingTop: insets.top + SPACING.md }]}>
      <Column fill>
        <TabTitle>{t('tab.Settings')}</TabTitle>
        <AppText variant="caption" color="textSecondary">
          {t('settings.subtitle')}
        </AppText>
      </Column>
      <ShelfArtwork width={76} />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingBottom: 14,
  },
});
