import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsCompact } from '@/hooks/useIsCompact';
import { createThemedStyles, FIXED_SHAPE_FONT_SCALE, SPACING } from '@/theme';

import { AppText } from './AppText';
import { CountCaption } from './CountCaption';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

interface TabHeaderProps {
  /** A string, or a control that contains a `TabTitle`. */
  title: ReactNode;
  subtitle: string;
  actions?: ReactNode;
  children?: ReactNode;
}

export function TabTitle({ children }: { children: string }): ReactElement {
  const variant = useIsCompact() ? 'subtitle' : 'title';
  return (
    <AppText
      role="heading"
      variant={variant}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
    >
      {children}
    </AppText>
  );
}

export function TabHeader({ title, subtitle, actions, children }: TabHeaderProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();
  const caption = <CountCaption>{subtitle}</CountCaption>;
  return (
    <View style={[styles.panel, { paddingTop: insets.top + SPACING.md }]}>
      <Column>
        <Row gap={isCompact ? 'xs' : 'sm'}>
          <Column fill>
            {typeof title === 'string' ? <TabTitle>{title}</TabTitle> : title}
            {!isCompact && caption}
          </Column>
          {actions}
        </Row>
        {isCompact && caption}
      </Column>
      {children}
    </View>
  );
}

interface StackHeaderProps {
  title?: string;
  actions?: ReactNode;
  /** Shows a close button in place of the back button. */
  isModal?: boolean;
}

export function StackHeader({ title, actions, isModal }: StackHeaderProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { t } = useTranslation();
  return (
    <Row style={[styles.bar, { paddingTop: insets.top + SPACING.xs }]}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-back'}
        label={isModal ? t('common.close') : t('common.back')}
        onPress={navigation.goBack}
      />
      <Column fill>
        {title !== undefined && (
          <AppText
            role="heading"
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
          >
            {title}
          </AppText>
        )}
      </Column>
      {actions}
    </Row>
  );
}

/** Continues the header's white area at the top of a page of cards, and scrolls with the page. */
export function HeaderPanel({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.panel, styles.inPage]}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingBottom: 14,
    backgroundColor: colors.surface,
  },
  inPage: {
    marginHorizontal: -SPACING.lg,
    marginTop: -SPACING.lg,
    marginBottom: SPACING.xs,
    paddingTop: SPACING.xs,
  },
  bar: {
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.xs,
    backgroundColor: colors.surface,
  },
}));
