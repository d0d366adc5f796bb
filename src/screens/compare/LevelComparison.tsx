import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { Column, Row } from '@/components/base/Layout';
import { LevelBar } from '@/components/chart/LevelBars';
import { formatAverageLevel } from '@/lib/reviews';
import { FIXED_SHAPE_FONT_SCALE } from '@/theme';
import { ASPECTS, type Levels } from '@/types/records';

const BAR_HEIGHT = 10;

interface LevelComparisonProps {
  firstLevels: Levels;
  secondLevels: Levels;
}

export function LevelComparison({ firstLevels, secondLevels }: LevelComparisonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('compare.averageLevels')} accessory={t('compare.levelHint')}>
      {ASPECTS.map((aspect) => {
        const label = t(`aspect.${aspect}`);
        const first = formatAverageLevel(firstLevels[aspect]);
        const second = formatAverageLevel(secondLevels[aspect]);
        return (
          <Row
            key={aspect}
            gap="sm"
            accessible
            role="img"
            aria-label={t('compare.levelSummary', { label, first, second })}
          >
            <AppText variant="figureSmall" maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}>
              {first}
            </AppText>
            <Column fill>
              <LevelBar
                isReversed
                aspect={aspect}
                level={firstLevels[aspect]}
                height={BAR_HEIGHT}
              />
            </Column>
            <Column fill>
              <AppText
                variant="small"
                color="textSecondary"
                align="center"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
              >
                {label}
              </AppText>
            </Column>
            <Column fill>
              <LevelBar aspect={aspect} level={secondLevels[aspect]} height={BAR_HEIGHT} />
            </Column>
            <AppText variant="figureSmall" maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}>
              {second}
            </AppText>
          </Row>
        );
      })}
    </Card>
  );
}
