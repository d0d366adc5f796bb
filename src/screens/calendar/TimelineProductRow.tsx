import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Column, Row } from '@/components/base/Layout';
import { Touchable } from '@/components/base/Touchable';
import { TimelineTrack, type TimelineScale } from '@/components/chart/TimelineTrack';
import { ProductThumbnail } from '@/components/domain/ProductThumbnail';
import { useDateFormat } from '@/hooks/useDateFormat';
import type { TimelineRow } from '@/lib/calendar';
import { SPACING } from '@/theme';

interface TimelineProductRowProps {
  row: TimelineRow;
  scale: TimelineScale;
}

export const TimelineProductRow = memo(function TimelineProductRow({
  row,
  scale,
}: TimelineProductRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useDateFormat();
  const { product } = row.record;
  const useDaysText = t('count.days', { count: row.useDayCount });
  const summaryParts = [
    product.name,
    useDaysText,
    ...row.segments.map(
      ({ status, startDate, endDate }) =>
        `${t(`status.${status}`)} ${t('date.range', { start: formatDate(startDate), end: formatDate(endDate) })}`,
    ),
    ...row.markers.map(({ day, isReaction }) =>
      t(isReaction ? 'calendar.reactionOnDay' : 'calendar.reviewOnDay', { day }),
    ),
  ];
  return (
    <Touchable
      aria-label={summaryParts.join(t('common.separator'))}
      onPress={() => navigation.navigate('ProductDetail', { productId: product.id })}
      style={styles.row}
    >
      <Row gap="sm">
        <ProductThumbnail product={product} size={28} />
        <Column fill>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {product.name}
          </AppText>
        </Column>
        <AppText variant="small" color="textSecondary">
          {useDaysText}
        </AppText>
      </Row>
      <TimelineTrack row={row} scale={scale} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
