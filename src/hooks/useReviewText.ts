import { useTranslation } from 'react-i18next';

import { listReactionAspects } from '@/lib/reviews';
import { ASPECTS, MAX_LEVEL, type Levels, type Review } from '@/types/records';

import { useDateFormat } from './useDateFormat';

const LEVEL_NAMES = ['none', 'slight', 'noticeable', 'strong'] as const;

interface ReviewText {
  describeLevel: (level: number) => string;
  /** "Redness: Slight, Tightness: None, …" */
  describeLevels: (levels: Levels) => string;
  /** "Strong redness · Noticeable breakouts" */
  describeReaction: (reaction: Levels) => string;
  /** "Strong redness on 10 Jan" */
  describeDatedReaction: (reaction: Review) => string;
}

export function useReviewText(): ReviewText {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();

  function describeLevel(level: number): string {
    return t(`level.${LEVEL_NAMES[level]}`);
  }

  function listSymptoms(reaction: Levels): string[] {
    return listReactionAspects(reaction).map((aspect) =>
      t(`reaction.${aspect}.${reaction[aspect] === MAX_LEVEL ? 'strong' : 'noticeable'}`),
    );
  }

  return {
    describeLevel,
    describeLevels: (levels) =>
      ASPECTS.map((aspect) => `${t(`aspect.${aspect}`)}: ${describeLevel(levels[aspect])}`).join(
        t('common.separator'),
      ),
    describeReaction: (reaction) => listSymptoms(reaction).join(' · '),
    describeDatedReaction: (reaction) =>
      t('reaction.dated', { symptom: listSymptoms(reaction)[0], date: formatDate(reaction.date) }),
  };
}
