import { countReviews } from '@/lib/reviews';

import { type Dataset, listPhotoUris } from './dataset';

export interface DatasetCounts {
  productCount: number;
  reviewCount: number;
  ruleCount: number;
  photoCount: number;
}

export function countDataset({
  records,
  rules,
}: Pick<Dataset, 'records' | 'rules'>): DatasetCounts {
  return {
    productCount: records.length,
    reviewCount: countReviews(records),
    ruleCount: rules.length,
    photoCount: listPhotoUris(records).length,
  };
}
