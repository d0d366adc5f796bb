import { CJK_RANGES } from '../text/normaliseLabelText';

/** `Free from parfum.` */
export const PREFIXED_ABSENCE_CLAIM =
  /^[ (*]{0,3}(?:free (?:from|of)|(?:formulated |made )?without|contains no|does not contain|sans|ohne)\b.*/gim;

/**
 * `Fragrance & Paraben Free`. The last item is one word or an oil, so that the claim in
 * `Limonene and Linalool Paraben Free` does not cover the names before it.
 */
export const SUFFIXED_ABSENCE_CLAIM =
  /^(?=.{1,200}free)[ (*]{0,3}(?:[a-z-]{1,30}(?: (?!and )[a-z-]{1,30})?(?: and | ?[&/+] ?)){1,5}[a-z]{1,30}(?: oils?)?[ -]{1,3}free(?: formula)?[ .!)*]{0,3}$/gim;

/** `コンフリー` and `컴프리` are comfrey, and `フリージア` is freesia. */
const CJK_FREE =
  '(?:フリー(?<!(?<!シリ)コンフリー)|不使用|無添加|[無不]配合|프리(?<!컴프리)|무첨가|[무미]함유)(?:処方)?(?![\\u30a1-\\u30fa\\u4e00-\\ud7a3])';
const CJK_NOT_USED =
  '(?:使用|配合)して(?:い|おり)ません|(?:사용|함유)하지 않[\\uac00-\\ud7a3]{0,4}';
const CJK_WORD = `[${CJK_RANGES}]{1,20}`;
/** `パラベン・アルコールフリー`, `香料は使用していません`, `파라벤 무첨가` */
export const CJK_ABSENCE_CLAIM = new RegExp(
  `(?:^|[ *※])(?:${CJK_WORD}[・/&]){0,5}${CJK_WORD} ?(?:${CJK_FREE}|${CJK_NOT_USED})`,
  'gm',
);

/** The text after `Fragrance` in `Fragrance Free Cream`, but not in `Fragrance Free from parabens`. */
export const ABSENCE_SUFFIX = /^[ -]{0,3}(?:free\b(?! from| of)|frei\b)/i;
