import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/base/AppText';
import { Chip, ChipGroup } from '@/components/base/Chip';
import { useDateSheet } from '@/components/base/date/useDateSheet';
import { HeaderPanel } from '@/components/base/Header';
import { Column, Row } from '@/components/base/Layout';
import { LinkButton } from '@/components/base/LinkButton';
import { ScoreRing } from '@/components/chart/ScoreRing';
import { ProductThumbnail } from '@/components/domain/ProductThumbnail';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useToday } from '@/hooks/useStores';
import { findLastUseDate } from '@/lib/periods';
import { buildLevels } from '@/lib/reviews';
import type { ReviewInput } from '@/store/productStore';
import type { ProductRecord } from '@/types/records';

interface ReviewHeaderProps {
  control: Control<ReviewInput>;
  record: ProductRecord;
}

/** The product, the review's date and the live score. */
export function ReviewHeader({ control, record }: ReviewHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const showDateSheet = useDateSheet();
  const today = useToday();
  const levels = useWatch({
    control,
    compute: (values) => buildLevels((aspect) => values[aspect]),
  });
  const { value: date, onChange } = useController({ control, name: 'date' }).field;
  const lastUseDate = findLastUseDate(record.periods);
  return (
    <HeaderPanel>
      <Row gap="md">
        <ProductThumbnail product={record.product} size={48} />
        <Column fill gap="xs" align="flex-start">
          <AppText variant="cardTitle" numberOfLines={2}>
            {record.product.name}
          </AppText>
          <LinkButton
            icon="calendar-outline"
            label={
              date === today
                ? t('date.todayWithDate', { date: formatDate(date) })
                : formatDate(date)
            }
            onPress={() => showDateSheet({ label: t('review.date'), value: date, onChange })}
          />
        </Column>
        <ScoreRing levels={levels} />
      </Row>
      {lastUseDate !== null && lastUseDate < today && lastUseDate !== date && (
        <ChipGroup>
          <Chip
            tone="accent"
            icon="time-outline"
            label={t('review.lastUseDate', { date: formatDate(lastUseDate) })}
            onPress={() => onChange(lastUseDate)}
          />
        </ChipGroup>
      )}
    </HeaderPanel>
  );
}
