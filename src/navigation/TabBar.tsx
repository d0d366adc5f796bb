import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Icon } from '@/components/base/Icon';
import { Row } from '@/components/base/Layout';
import { Touchable } from '@/components/base/Touchable';
import { useIsCompact } from '@/hooks/useIsCompact';
import { createThemedStyles, FIXED_SHAPE_FONT_SCALE, SPACING } from '@/theme';

import type { TabParamList } from './routes';

const TAB_ICONS = {
  Collection: 'grid',
  Calendar: 'calendar',
  Compatibility: 'heart',
  Ingredients: 'flask',
  Settings: 'settings',
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  // Where space is short, each tab is sized by its label so that the longest stays whole.
  const hasEqualTabs = !useIsCompact();
  return (
    <Row role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            // VoiceOver does not announce the tab role.
            role={Platform.OS === 'ios' ? 'button' : 'tab'}
            aria-label={t(`tab.${name}`)}
            aria-selected={isSelected}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(name);
            }}
            style={[styles.tab, hasEqualTabs && styles.equalTab]}
          >
            <Icon
              name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
              size={24}
              color={color}
            />
            <AppText
              variant="tiny"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
              style={styles.label}
            >
              {t(`tab.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, typography }) => ({
  bar: {
    paddingHorizontal: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 52,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
  },
  equalTab: { flexBasis: 0 },
  label: {
    fontFamily: typography.smallStrong.fontFamily,
    fontWeight: typography.smallStrong.fontWeight,
  },
}));
