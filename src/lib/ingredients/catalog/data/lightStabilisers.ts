import type { CatalogIngredient } from '../types';

/** UV absorbers that protect the formula. The benzophenones are grouped with their sunscreen relatives. */
export const LIGHT_STABILISERS: CatalogIngredient[] = [
  {
    inci: 'Benzophenone-1',
    role: 'uvFilter',
    ja: ['オキシベンゾン-1'],
    ko: ['벤조페논-1'],
    groups: ['chemicalUvFilters'],
  },
  {
    inci: 'Benzophenone-2',
    role: 'uvFilter',
    ja: ['オキシベンゾン-2'],
    ko: ['벤조페논-2'],
    groups: ['chemicalUvFilters'],
  },
  {
    inci: 'Benzophenone-9',
    role: 'uvFilter',
    ja: ['オキシベンゾン-9'],
    ko: ['벤조페논-9'],
    groups: ['chemicalUvFilters'],
  },
  {
    inci: 'Benzotriazolyl Dodecyl p-Cresol',
    role: 'other',
    ja: ['ベンゾトリアゾリルドデシルp-クレゾール'],
  },
  {
    inci: 'Sodium Benzotriazolyl Butylphenol Sulfonate',
    role: 'other',
    ko: ['소듐벤조트리아졸릴부틸페놀설포네이트'],
  },
  {
    inci: 'Diethylhexyl Syringylidenemalonate',
    role: 'other',
    ja: ['マロン酸ジエチルヘキシルシリンギリデン'],
  },
  {
    inci: 'Tris(Tetramethylhydroxypiperidinol) Citrate',
    role: 'other',
    ja: ['クエン酸トリス(テトラメチルヒドロキシピペリジノール)'],
  },
];
