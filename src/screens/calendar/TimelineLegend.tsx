import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Svg } from 'react-native-svg';

import { AppText } from '@/components/base/AppText';
import { Row } from '@/components/base/Layout';
import { BarShape, HatchShape, MarkerShape, TRACK_HEIGHT } from '@/components/chart/TimelineShapes';
import { CATEGORY_PALETTES, FIXED_SHAPE_FONT_SCALE, SPACING, useTheme } from '@/theme';

const SPAN_WIDTH = 24;
const MARKER_WIDTH = 14;
const SAMPLE_SCALE = 0.75;

export function TimelineLegend(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row wrap aria-hidden justify="center" style={styles.legend}>
      <LegendItem label={t('status.in_use')} width={SPAN_WIDTH}>
        <BarShape startX={0} endX={SPAN_WIDTH} color={CATEGORY_PALETTES.serum.body} />
      </LegendItem>
      <LegendItem label={t('status.stopped')} width={SPAN_WIDTH}>
        <HatchShape startX={0} endX={SPAN_WIDTH} color={colors.accent} />
      </LegendItem>
      <LegendItem label={t('calendar.review')} width={MARKER_WIDTH}>
        <MarkerShape x={MARKER_WIDTH / 2} isReaction={false} />
      </LegendItem>
      <LegendItem label={t('calendar.reaction')} width={MARKER_WIDTH}>
        <MarkerShape x={MARKER_WIDTH / 2} isReaction />
      </LegendItem>
    </Row>
  );
}

interface LegendItemProps {
  label: string;
  width: number;
  children: ReactNode;
}

function LegendItem({ label, width, children }: LegendItemProps): ReactElement {
  return (
    <Row gap="xs">
      <Svg
        width={width * SAMPLE_SCALE}
        height={TRACK_HEIGHT * SAMPLE_SCALE}
        viewBox={`0 0 ${width} ${TRACK_HEIGHT}`}
      >
        {children}
      </Svg>
      <AppText variant="small" color="textSecondary" maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ legend: { columnGap: 10, paddingVertical: SPACING.md } });
