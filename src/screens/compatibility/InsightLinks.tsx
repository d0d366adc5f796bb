import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Gradient } from '@/components/base/Gradient';
import { Icon, type IconName } from '@/components/base/Icon';
import { Row } from '@/components/base/Layout';
import { Touchable } from '@/components/base/Touchable';
import { usePremiumStore } from '@/hooks/useStores';
import { RADIUS, SPACING } from '@/theme';

export function InsightLinks(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPremium = usePremiumStore((state) => state.isPremium);
  return (
    <Row gap="sm" align="stretch">
      <InsightLink
        icon="git-compare-outline"
        title={t('patterns.title')}
        subtitle={t('patterns.subtitle')}
        onPress={() => navigation.navigate('Patterns')}
      />
      <InsightLink
        icon={isPremium ? 'sparkles' : 'lock-closed'}
        title={t('tendency.title')}
        subtitle={t('tendency.subtitle')}
        onPress={() => navigation.navigate('SkinTendency')}
      />
    </Row>
  );
}

interface InsightLinkProps {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress: () => void;
}

function InsightLink({ icon, title, subtitle, onPress }: InsightLinkProps): ReactElement {
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={subtitle}
      onPress={onPress}
      style={styles.link}
    >
      <Gradient variant="soft" style={styles.tile}>
        <Row gap="xs">
          <Icon name={icon} size={16} color="accent" />
          <AppText variant="captionStrong" color="accent">
            {title}
          </AppText>
        </Row>
        <AppText variant="small" color="textSecondary">
          {subtitle}
        </AppText>
      </Gradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flex: 1 },
  tile: { flexGrow: 1, gap: 2, padding: SPACING.md, borderRadius: RADIUS.button },
});
