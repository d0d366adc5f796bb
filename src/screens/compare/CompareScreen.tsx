import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderPanel, StackHeader } from '@/components/base/Header';
import { Row } from '@/components/base/Layout';
import { Screen } from '@/components/base/Screen';
import { ScrollPage } from '@/components/base/ScrollPage';
import { MissingRecordScreen } from '@/components/state/MissingRecordScreen';
import { useRecord } from '@/hooks/useRecords';
import { calculateAverageLevels } from '@/lib/reviews';
import type { StackScreenProps } from '@/navigation/routes';

import { IngredientComparison } from './IngredientComparison';
import { LevelComparison } from './LevelComparison';
import { ProductColumn } from './ProductColumn';

export function CompareScreen({ route }: StackScreenProps<'Compare'>): ReactElement {
  const { t } = useTranslation();
  const first = useRecord(route.params.firstProductId);
  const second = useRecord(route.params.secondProductId);
  if (!first?.reviews.length || !second?.reviews.length) return <MissingRecordScreen />;

  const firstLevels = calculateAverageLevels(first.reviews);
  const secondLevels = calculateAverageLevels(second.reviews);
  return (
    <Screen header={<StackHeader title={t('compare.title')} />}>
      <ScrollPage>
        <HeaderPanel>
          <Row gap="md" align="stretch">
            <ProductColumn record={first} averageLevels={firstLevels} />
            <ProductColumn record={second} averageLevels={secondLevels} />
          </Row>
        </HeaderPanel>
        <LevelComparison firstLevels={firstLevels} secondLevels={secondLevels} />
        <IngredientComparison first={first.product} second={second.product} />
      </ScrollPage>
    </Screen>
  );
}
