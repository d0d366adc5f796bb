/** Text limits count code points after trimming; see `countCharacters`. */
export const MAX_PRODUCT_NAME_LENGTH = 100;
export const MAX_BRAND_LENGTH = 60;
export const MAX_INGREDIENTS_LENGTH = 20_000;
export const MAX_MEMO_LENGTH = 1_000;
export const MAX_RULE_NAME_LENGTH = 80;
export const MAX_RULE_NOTE_LENGTH = 200;

export const MAX_RULE_COUNT = 500;
export const MAX_ALIAS_COUNT = 30;
