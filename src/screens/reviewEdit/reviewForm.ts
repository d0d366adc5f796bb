import type { TFunction } from 'i18next';
import type { ObjectSchema } from 'yup';

import { MAX_MEMO_LENGTH } from '@/lib/limits';
import { buildLevels } from '@/lib/reviews';
import { buildTextSchema } from '@/lib/text/textSchema';
import { reviewSchema } from '@/storage/schemas';
import type { ReviewInput } from '@/store/productStore';
import type { CalendarDate, Review } from '@/types/records';

export function buildReviewSchema(t: TFunction): ObjectSchema<ReviewInput> {
  return reviewSchema
    .omit(['id', 'productId', 'createdAt'])
    .shape({ memo: buildTextSchema(t, MAX_MEMO_LENGTH) });
}

export function buildDefaultValues(review: Review | undefined, today: CalendarDate): ReviewInput {
  return {
    ...buildLevels((aspect) => review?.[aspect] ?? 0),
    date: review?.date ?? today,
    scentPreference: review?.scentPreference ?? null,
    memo: review?.memo ?? '',
  };
}
