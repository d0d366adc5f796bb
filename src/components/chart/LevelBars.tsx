import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Rect, Svg } from 'react-native-svg';

import { AppText } from '@/components/base/AppText';
import { Column, Row } from '@/components/base/Layout';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useReviewText } from '@/hooks/useReviewText';
import { ASPECT_COLORS, SPACING, useTheme } from '@/theme';
import { ASPECTS, MAX_LEVEL, type Aspect, type Levels } from '@/types/records';

interface LevelBarProps {
  aspect: Aspect;
  level: number;
  height: number;
  /** Fills from the right. */
  isReversed?: boolean;
}

export function LevelBar({ aspect, level, height, isReversed }: LevelBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = (level / MAX_LEVEL) * 100;
  return (
    <View style={{ height, borderRadius: height / 2, backgroundColor: colors.surfaceMuted }}>
      {level > 0 && (
        <Svg width="100%" height={height} style={styles.fill}>
          <Rect
            x={isReversed ? `${100 - percent}%` : 0}
            width={`${percent}%`}
            height={height}
            rx={height / 2}
            fill={ASPECT_COLORS[aspect]}
          />
        </Svg>
      )}
    </View>
  );
}

export function LevelBars({ levels }: { levels: Levels }): ReactElement {
  const { t } = useTranslation();
  const { describeLevels } = useReviewText();
  const isCompact = useIsCompact();
  return (
    <Row
      wrap
      accessible
      role="img"
      aria-label={describeLevels(levels)}
      align="flex-start"
      style={styles.bars}
    >
      {ASPECTS.map((aspect) => (
        <Column key={aspect} gap="xs" style={isCompact ? styles.threePerRow : styles.sixPerRow}>
          <LevelBar aspect={aspect} level={levels[aspect]} height={6} />
          <AppText variant="tiny" color="textSecondary" numberOfLines={1} adjustsFontSizeToFit>
            {t(`aspect.${aspect}`)}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute' },
  bars: { columnGap: SPACING.xs, rowGap: SPACING.sm },
  sixPerRow: { flexGrow: 1, width: '14%' },
  threePerRow: { flexGrow: 1, width: '30%' },
});
