import { countUseDays } from '@/lib/periods';
import type { Aspect, CalendarDate, Levels, ProductRecord, Review } from '@/types/records';

import { compareReviews } from './score';

export const MIN_TOLERATED_USE_DAYS = 7;

const REACTION_ASPECTS = ['redness', 'tightness', 'breakouts'] as const satisfies Aspect[];
const MIN_REACTION_LEVEL = 2;

export type ReactionAspect = (typeof REACTION_ASPECTS)[number];

function getPeakLevel(levels: Levels): number {
  return Math.max(levels.redness, levels.tightness, levels.breakouts);
}

export function isReaction(levels: Levels): boolean {
  return getPeakLevel(levels) >= MIN_REACTION_LEVEL;
}

/** Returns the aspects that make `levels` a reaction, strongest first. */
export function listReactionAspects(levels: Levels): ReactionAspect[] {
  return REACTION_ASPECTS.filter((aspect) => levels[aspect] >= MIN_REACTION_LEVEL).sort(
    (first, second) => levels[second] - levels[first],
  );
}

/** Returns the reaction with the highest level; among equals, the latest. */
export function findWorstReaction(reviews: Review[]): Review | null {
  const reactions = reviews.filter(isReaction);
  if (reactions.length === 0) return null;
  return reactions.reduce((worst, review) => {
    const order = getPeakLevel(review) - getPeakLevel(worst) || compareReviews(review, worst);
    return order > 0 ? review : worst;
  });
}

/** Returns null when the record holds too little to tell. */
export function classifyOutcome(
  { reviews, periods }: ProductRecord,
  today: CalendarDate,
): 'reacted' | 'tolerated' | null {
  if (reviews.some(isReaction)) return 'reacted';
  const isTolerated = reviews.length > 0 && countUseDays(periods, today) >= MIN_TOLERATED_USE_DAYS;
  return isTolerated ? 'tolerated' : null;
}
