import type { IngredientRule } from '@/types/records';

import type { CatalogGroup, CatalogIngredient } from './catalog/types';

/** One printed ingredient with every name it carries. Shared between labels; never mutate it. */
export interface ParsedName {
  /** The label's own spelling, without headings, footnote marks and sentence punctuation. */
  displayName: string;
  /** The INCI name, when the catalog knows the ingredient. */
  catalogId?: string;
  /** The lookup key of the whole name. Two entries with one `printedKey` are duplicates. */
  printedKey: string;
  /** The lookup keys that match exactly: `Parfum (Fragrance)` has both names and the whole. */
  keys: readonly string[];
  /** The subset of `keys` that identifies the ingredient, without annotations such as `(Vitamin C)`. */
  identityKeys: readonly string[];
  /** The names outside brackets that the catalog does not know. */
  unknownNames: readonly string[];
  /** `Lemon` and `Lemon Oil` for `Citrus Limon (Lemon) Peel Oil`. They give possible matches. */
  partialKeys: readonly string[];
  /** The catalog name before a caption, as in `Linalool Show less`. It gives a possible match. */
  leadingName?: ParsedName;
}

export interface IngredientEntry {
  /** The zero-based position in the parsed list. */
  index: number;
  displayName: string;
  catalogId?: string;
  name: ParsedName;
  /** Keys of adjacent text that is not listed, such as a heading. They match exactly. */
  literalKeys: string[];
  /** Keys of this name joined with the next line. They give possible matches. */
  wrappedKeys: string[];
}

/** The fields of a rule that matching reads. A match returns the object that it was given. */
export type MatchableRule = Pick<IngredientRule, 'id' | 'kind' | 'name' | 'aliases'>;

export type RuleNames = Pick<IngredientRule, 'name' | 'aliases'>;

type MatchConfidence = 'exact' | 'possible';

/** A rule as reached through one lookup key. */
export interface RuleTarget {
  rule: MatchableRule;
  /** Set with `member` when the rule names a group and the key is one of its members. */
  group?: CatalogGroup;
  member?: CatalogIngredient;
}

export interface RuleMatch extends RuleTarget {
  entry: IngredientEntry;
  confidence: MatchConfidence;
}
