import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardSectionList } from '@/components/base/CardSectionList';
import { Figures } from '@/components/base/Figures';
import { HeaderPanel, StackHeader } from '@/components/base/Header';
import { Screen } from '@/components/base/Screen';
import { ProductRow } from '@/components/domain/ProductRow';
import { ReviewSummary } from '@/components/domain/ReviewSummary';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useRecordsWhileFocused } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useStores';
import { buildDayReport, LOOKBACK_DAYS } from '@/lib/calendar';
import { calculateScore } from '@/lib/reviews';
import type { StackScreenProps } from '@/navigation/routes';
import { SPACING } from '@/theme';

import { describeChange } from './describeChange';

export function DayScreen({ route }: StackScreenProps<'Day'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const { date } = route.params;
  const records = useRecordsWhileFocused();
  const today = useToday();
  const { reviews, changes, productsInUse } = useMemo(
    () => buildDayReport(records, date, today),
    [records, date, today],
  );

  const sections = [
    {
      title: t('review.listTitle'),
      emptyText: t('calendar.noReviews'),
      rows: reviews.map(({ product, review }) => (
        <View key={review.id}>
          <ProductRow
            product={product}
            subtitle={t('review.score', { score: calculateScore(review) })}
          />
          <View style={styles.review}>
            <ReviewSummary review={review} />
          </View>
        </View>
      )),
    },
    {
      title: t('calendar.changesTitle', { dayCount: LOOKBACK_DAYS }),
      emptyText: t('calendar.noChanges'),
      rows: changes.map((change, index) => (
        <ProductRow key={index} product={change.product} subtitle={describeChange(change, t)} />
      )),
    },
    {
      title: t('calendar.inUseTitle'),
      emptyText: t('calendar.noUse'),
      rows: productsInUse.map((product) => <ProductRow key={product.id} product={product} />),
    },
  ];
  return (
    <Screen header={<StackHeader title={formatDate(date, 'long')} />}>
      <CardSectionList sections={sections} note={t('calendar.note')}>
        <HeaderPanel>
          <Figures
            figures={[
              { label: t('review.listTitle'), value: reviews.length },
              { label: t('calendar.changes'), value: changes.length },
              { label: t('status.in_use'), value: productsInUse.length },
            ]}
          />
        </HeaderPanel>
      </CardSectionList>
    </Screen>
  );
}

const styles = StyleSheet.create({
  review: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
