import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/base/AppText';
import { Column } from '@/components/base/Layout';
import { Tag, TagGroup } from '@/components/base/Tag';
import { LevelBars } from '@/components/chart/LevelBars';
import { useReviewText } from '@/hooks/useReviewText';
import { isReaction } from '@/lib/reviews';
import type { Review } from '@/types/records';

/** The levels, reaction, scent preference and memo of one review. */
export function ReviewSummary({ review }: { review: Review }): ReactElement {
  const { t } = useTranslation();
  const { describeReaction } = useReviewText();
  return (
    <Column gap="sm">
      <LevelBars levels={review} />
      {(isReaction(review) || review.scentPreference) && (
        <TagGroup>
          {isReaction(review) && (
            <Tag tone="danger" icon="alert-circle" label={describeReaction(review)} />
          )}
          {review.scentPreference && <Tag label={t(`scentSummary.${review.scentPreference}`)} />}
        </TagGroup>
      )}
      {review.memo !== '' && <AppText>{review.memo}</AppText>}
    </Column>
  );
}
