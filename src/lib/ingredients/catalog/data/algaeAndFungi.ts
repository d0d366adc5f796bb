import type { CatalogIngredient } from '../types';

export const ALGAE_AND_FUNGI: CatalogIngredient[] = [
  {
    inci: 'Algae Extract',
    role: 'plantExtract',
    names: ['Seaweed Extract'],
    ja: ['アルゲエキス', '海藻エキス'],
    ko: ['조류추출물'],
  },
  {
    inci: 'Chondrus Crispus Extract',
    role: 'plantExtract',
    names: ['Irish Moss Extract'],
    ja: ['トチャカエキス'],
    ko: ['아이리쉬모스추출물'],
  },
  {
    inci: 'Corallina Officinalis Extract',
    role: 'plantExtract',
    ja: ['サンゴモエキス'],
    ko: ['참산호말추출물'],
  },
  {
    inci: 'Laminaria Japonica Extract',
    role: 'plantExtract',
    ja: ['マコンブエキス'],
    ko: ['다시마추출물'],
  },
  {
    inci: 'Laminaria Digitata Extract',
    role: 'plantExtract',
    ja: ['ラミナリアディギタータエキス'],
    ko: ['호스테일켈프추출물'],
  },
  {
    inci: 'Laminaria Saccharina Extract',
    role: 'plantExtract',
    ja: ['カラフトコンブエキス'],
    ko: ['슈가켈프추출물'],
  },
  { inci: 'Macrocystis Pyrifera Extract', role: 'plantExtract', ko: ['자이언트켈프추출물'] },
  {
    inci: 'Fucus Vesiculosus Extract',
    role: 'plantExtract',
    names: ['Bladderwrack Extract'],
    ja: ['ヒバマタエキス'],
    ko: ['블래더랙추출물'],
  },
  {
    inci: 'Undaria Pinnatifida Extract',
    role: 'plantExtract',
    names: ['Wakame Extract'],
    ja: ['ワカメエキス'],
    ko: ['미역추출물'],
  },
  {
    inci: 'Ascophyllum Nodosum Extract',
    role: 'plantExtract',
    ja: ['アスコフィルムノドスムエキス'],
  },
  {
    inci: 'Chlorella Vulgaris Extract',
    role: 'plantExtract',
    ja: ['クロレラエキス'],
    ko: ['클로렐라불가리스추출물'],
  },
  {
    inci: 'Plankton Extract',
    role: 'plantExtract',
    ja: ['プランクトンエキス'],
    ko: ['플랑크톤추출물'],
  },
  {
    inci: 'Tremella Fuciformis Extract',
    role: 'plantExtract',
    names: ['Snow Mushroom Extract', 'Tremella Fuciformis Sporocarp Extract'],
    ja: ['シロキクラゲエキス', 'シロキクラゲ子実体エキス'],
    ko: ['흰목이버섯추출물'],
  },
  {
    inci: 'Phellinus Linteus Extract',
    role: 'plantExtract',
    ko: ['진흙버섯추출물', '상황버섯추출물'],
  },
];
