import type { AutofillRequest, AutofillResponse } from '../src/autofill/schemas.js';
import type { Category } from '../src/products/schemas.js';

const JAPANESE_SCRIPT_PATTERN = /[\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Han}]/u;

// The first match wins, so "Eye Cream" is `eye`, not `moisturiser`.
const CATEGORY_PATTERNS: [Category, RegExp][] = [
  ['sunscreen', /\bsun|spf|\buv\b|日焼け止め/i],
  ['cleanser', /cleans|wash|洗顔|クレンジング/i],
  ['lip', /\blip|リップ|口紅/i],
  ['eye', /\beye|mascara|アイ|マスカラ/i],
  ['base', /foundation|primer|powder|ファンデ|下地/i],
  ['toner', /toner|mist|化粧水|ローション/i],
  ['serum', /serum|essence|ampoule|美容液|セラム/i],
  ['moisturiser', /moistur|cream|lotion|gel|クリーム|乳液/i],
];

const ENGLISH_INGREDIENTS =
  'Sample Output, Water, Glycerin, Butylene Glycol, Niacinamide, Ethanol, Squalane, Sodium Hyaluronate, Ceramide NP, Panthenol, Xanthan Gum, Phenoxyethanol, Fragrance'.split(
    ', ',
  );
const JAPANESE_INGREDIENTS =
  'サンプル出力、水、グリセリン、BG、ナイアシンアミド、エタノール、スクワラン、ヒアルロン酸Na、セラミドNP、パンテノール、キサンタンガム、フェノキシエタノール、香料'.split(
    '、',
  );

export function buildSampleAutofill({ name }: AutofillRequest): AutofillResponse {
  return {
    category: CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0] ?? 'other',
    ingredients: JAPANESE_SCRIPT_PATTERN.test(name) ? JAPANESE_INGREDIENTS : ENGLISH_INGREDIENTS,
  };
}
