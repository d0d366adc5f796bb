import type { CatalogIngredient } from '../types';

export const FATTY_ACIDS: CatalogIngredient[] = [
  {
    inci: 'Stearic Acid',
    role: 'emollient',
    names: ['Acide Stéarique'],
    ja: ['ステアリン酸'],
    ko: ['스테아릭애씨드'],
  },
  { inci: 'Palmitic Acid', role: 'emollient', ja: ['パルミチン酸'], ko: ['팔미틱애씨드'] },
  {
    inci: 'Myristic Acid',
    role: 'emollient',
    ja: ['ミリスチン酸'],
    ko: ['미리스틱애씨드', '미리스틴산'],
  },
  { inci: 'Lauric Acid', role: 'emollient', ja: ['ラウリン酸'], ko: ['라우릭애씨드'] },
  { inci: 'Behenic Acid', role: 'emollient', ja: ['ベヘン酸'], ko: ['베헤닉애씨드'] },
  { inci: 'Arachidic Acid', role: 'emollient', ja: ['アラキン酸'], ko: ['아라키딕애씨드'] },
  {
    inci: 'Isostearic Acid',
    role: 'emollient',
    ja: ['イソステアリン酸'],
    ko: ['아이소스테아릭애씨드', '이소스테아릭애씨드'],
  },
  { inci: 'Oleic Acid', role: 'emollient', ja: ['オレイン酸'], ko: ['올레익애씨드'] },
  { inci: 'Linoleic Acid', role: 'emollient', ja: ['リノール酸'], ko: ['리놀레익애씨드'] },
  { inci: 'Linolenic Acid', role: 'emollient', ja: ['リノレン酸'], ko: ['리놀레닉애씨드'] },
  { inci: 'Coconut Acid', role: 'emollient', ja: ['ヤシ脂肪酸'], ko: ['코코넛애씨드'] },
];
