import type { ReactElement } from 'react';

import { Tag } from '@/components/base/Tag';
import { useReviewText } from '@/hooks/useReviewText';
import type { Review } from '@/types/records';

export function ReactionTag({ reaction }: { reaction: Review }): ReactElement {
  const { describeDatedReaction } = useReviewText();
  return <Tag tone="danger" icon="alert-circle" label={describeDatedReaction(reaction)} />;
}
