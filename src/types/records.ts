/** A local calendar date as `YYYY-MM-DD`. String order is chronological order. */
export type CalendarDate = string;

/** An instant as an ISO 8601 string in UTC. */
export type Timestamp = string;

export const CATEGORIES = [
  'cleanser',
  'toner',
  'serum',
  'moisturiser',
  'sunscreen',
  'base',
  'lip',
  'eye',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const STATUSES = ['in_use', 'stopped', 'wanted', 'used_up'] as const;
export type Status = (typeof STATUSES)[number];

export const ASPECTS = ['redness', 'tightness', 'oiliness', 'pores', 'breakouts', 'scent'] as const;
export type Aspect = (typeof ASPECTS)[number];

export const MAX_LEVEL = 3;

/** One level per aspect from 0 to `MAX_LEVEL`: integers in a review, fractions in an average. */
export type Levels = Record<Aspect, number>;

export const SCENT_PREFERENCES = ['liked', 'neutral', 'disliked'] as const;
export type ScentPreference = (typeof SCENT_PREFERENCES)[number];

export const RULE_KINDS = ['watch', 'good'] as const;
export type RuleKind = (typeof RULE_KINDS)[number];

export interface Product {
  id: string;
  name: string;
  brand: string | null;
  category: Category;
  ingredientsRaw: string;
  /** Normalised names, recomputed from `ingredientsRaw` on save and import. */
  ingredients: string[];
  /** Relative to the document directory, whose absolute path changes on iOS updates. */
  photoUri: string | null;
  reminderDate: CalendarDate | null;
  /** True while an AI-filled ingredient list has not been checked against the pack. */
  aiFilled: boolean;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface StatusPeriod {
  id: string;
  productId: string;
  status: Status;
  startDate: CalendarDate;
  /** Null for the current period. */
  endDate: CalendarDate | null;
}

/** A status period without its identifiers. */
export type Period = Pick<StatusPeriod, 'status' | 'startDate' | 'endDate'>;

export interface Review extends Levels {
  id: string;
  productId: string;
  date: CalendarDate;
  scentPreference: ScentPreference | null;
  memo: string;
  createdAt: Timestamp;
}

/** The unit of storage. `periods` is in chronological order and exactly its last item is open. */
export interface ProductRecord {
  product: Product;
  periods: StatusPeriod[];
  reviews: Review[];
}

export interface IngredientRule {
  id: string;
  kind: RuleKind;
  name: string;
  aliases: string[];
  note: string;
  /** Recomputed from `name` and `aliases` on save and import. */
  normalisedKeys: string[];
}

export interface Analysis {
  id: string;
  createdAt: Timestamp;
  reviewCount: number;
  text: string;
}
