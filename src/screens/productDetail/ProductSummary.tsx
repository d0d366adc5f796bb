import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Figures } from '@/components/base/Figures';
import { HeaderPanel } from '@/components/base/Header';
import { Column, Row } from '@/components/base/Layout';
import { Tag, TagGroup } from '@/components/base/Tag';
import { Touchable } from '@/components/base/Touchable';
import { ScoreRing } from '@/components/chart/ScoreRing';
import { ProductByline } from '@/components/domain/ProductByline';
import { ProductThumbnail } from '@/components/domain/ProductThumbnail';
import { ReminderTag } from '@/components/domain/ReminderTag';
import { StatusTag } from '@/components/domain/StatusTag';
import { usePhotoViewer } from '@/components/domain/usePhotoViewer';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useReviewText } from '@/hooks/useReviewText';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useStores';
import { countSpanDays, countUseDays, getCurrentStatus } from '@/lib/periods';
import { findLatestReview, findWorstReaction } from '@/lib/reviews';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';
import type { ProductRecord } from '@/types/records';

export function ProductSummary({ record }: { record: ProductRecord }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { describeDatedReaction } = useReviewText();
  const { formatDate } = useDateFormat();
  const { photos } = useServices();
  const viewPhoto = usePhotoViewer();
  const isCompact = useIsCompact();
  const today = useToday();
  const { product, periods, reviews } = record;
  const { photoUri, reminderDate } = product;
  const worstReaction = findWorstReaction(reviews);
  const thumbnail = <ProductThumbnail product={product} size={isCompact ? 68 : 88} />;
  const names = (
    <Column fill={!isCompact} gap="xs" align="flex-start">
      <ProductByline product={product} />
      <AppText role="heading" variant="heading">
        {product.name}
      </AppText>
      <StatusTag status={getCurrentStatus(periods)} />
    </Column>
  );
  return (
    <HeaderPanel>
      <Row gap="md" justify="space-between">
        {photoUri ? (
          <Touchable
            aria-label={t('photo.view')}
            onPress={() => viewPhoto(photos.resolveUri(photoUri))}
          >
            {thumbnail}
          </Touchable>
        ) : (
          thumbnail
        )}
        {!isCompact && names}
        <ScoreRing levels={findLatestReview(reviews)} size={62} />
      </Row>
      {isCompact && names}
      {(worstReaction || reminderDate) && (
        <TagGroup>
          {worstReaction && (
            <Tag tone="danger" icon="alert-circle" label={describeDatedReaction(worstReaction)} />
          )}
          {reminderDate && <ReminderTag reminderDate={reminderDate} />}
        </TagGroup>
      )}
      <View style={styles.figures}>
        <Figures
          figures={[
            { label: t('product.useDays'), value: countUseDays(periods, today) },
            { label: t('product.spanDays'), value: countSpanDays(periods, today) ?? '—' },
            {
              label: t('reminder.date'),
              value: reminderDate ? formatDate(reminderDate, 'short') : '—',
            },
          ]}
        />
      </View>
    </HeaderPanel>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  figures: {
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
    backgroundColor: colors.background,
  },
}));
