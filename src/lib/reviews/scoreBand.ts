import type { Levels } from '@/types/records';

import { isReaction } from './reactions';
import { calculateScore } from './score';

const MIN_HIGH_SCORE = 80;
const MIN_MEDIUM_SCORE = 60;

export type ScoreBand = 'high' | 'medium' | 'low';

/** A reaction is never in the high band, although strong redness alone scores 83. */
export function getScoreBand(levels: Levels): ScoreBand {
  const score = calculateScore(levels);
  if (score >= MIN_HIGH_SCORE && !isReaction(levels)) return 'high';
  return score >= MIN_MEDIUM_SCORE ? 'medium' : 'low';
}
