import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Gradient } from '@/components/base/Gradient';
import { IconButton } from '@/components/base/IconButton';
import { Touchable } from '@/components/base/Touchable';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useReviewText } from '@/hooks/useReviewText';
import { useToday } from '@/hooks/useStores';
import { buildDayReport } from '@/lib/calendar';
import { addDaysToDate } from '@/lib/dates';
import { findWorstReaction } from '@/lib/reviews';
import { RADIUS, SPACING } from '@/theme';
import type { CalendarDate, ProductRecord } from '@/types/records';

import { describeChange } from './describeChange';

interface DayCardProps {
  records: ProductRecord[];
  date: CalendarDate;
  onSelectDate: (date: CalendarDate) => void;
}

/** Sums up the selected day, and opens its full report. */
export function DayCard({ records, date, onSelectDate }: DayCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useDateFormat();
  const { describeReaction } = useReviewText();
  const isCompact = useIsCompact();
  const today = useToday();
  const { reviews, productsInUse, changes } = useMemo(
    () => buildDayReport(records, date, today),
    [records, date, today],
  );
  const reaction = findWorstReaction(reviews.map(({ review }) => review));
  // A recent start says more about a reaction than a stop does.
  const nearestChange = changes.find(({ kind }) => kind === 'started') ?? changes.at(0);
  const inUseText = t('collection.inUseCount', { count: productsInUse.length });
  return (
    <Gradient variant="soft" style={styles.card}>
      <IconButton
        icon="chevron-back"
        label={t('date.previousDay')}
        onPress={() => onSelectDate(addDaysToDate(date, -1))}
      />
      <Touchable onPress={() => navigation.navigate('Day', { date })} style={styles.summary}>
        <AppText variant="captionStrong" color="accent" align="center" numberOfLines={1}>
          {`${formatDate(date, 'weekdayShort')} · ${t('calendar.openDay')}`}
        </AppText>
        <AppText variant="bodyStrong" align="center" numberOfLines={2}>
          {reaction
            ? describeReaction(reaction)
            : `${inUseText} · ${t('count.reviews', { count: reviews.length })}`}
        </AppText>
        {!isCompact && (
          <AppText variant="caption" color="textSecondary" align="center" numberOfLines={2}>
            {nearestChange
              ? `${describeChange(nearestChange, t)}: ${nearestChange.product.name}`
              : t('calendar.noChanges')}
          </AppText>
        )}
      </Touchable>
      <IconButton
        icon="chevron-forward"
        label={t('date.nextDay')}
        onPress={() => onSelectDate(addDaysToDate(date, 1))}
      />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.md,
    borderRadius: RADIUS.card,
  },
  summary: { flex: 1, gap: 2, paddingVertical: SPACING.md },
});
