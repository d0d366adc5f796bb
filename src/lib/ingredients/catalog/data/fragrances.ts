import type { CatalogIngredient } from '../types';

export const FRAGRANCES: CatalogIngredient[] = [
  {
    inci: 'Fragrance',
    role: 'fragrance',
    names: [
      'Parfum',
      'Perfume',
      'Fragrances',
      'Natural Fragrance',
      'Fragancia',
      'Profumo',
      'Fragrances of Natural Origin',
    ],
    ja: ['香料', '調合香料'],
    ko: ['향료', '조합향료'],
  },
  {
    inci: 'Flavor',
    role: 'fragrance',
    names: ['Aroma', 'Flavour', 'Arôme', 'Natural Flavor'],
    ja: ['香味'],
  },
  {
    inci: 'Methyl Anthranilate',
    role: 'fragrance',
    ja: ['アントラニル酸メチル'],
    ko: ['메틸안트라닐레이트', '메칠안트라닐레이트'],
  },
  {
    inci: 'Ethylene Brassylate',
    role: 'fragrance',
    ja: ['エチレンブラシレート'],
    ko: ['에틸렌브라실레이트', '에칠렌브라실레이트'],
  },
  {
    inci: 'Ethyl Vanillin',
    role: 'fragrance',
    ja: ['エチルバニリン'],
    ko: ['에틸바닐린', '에칠바닐린'],
  },
  {
    inci: 'Methyldihydrojasmonate',
    role: 'fragrance',
    names: ['Hedione'],
    ja: ['ジヒドロジャスモン酸メチル'],
    ko: ['메틸다이하이드로자스모네이트', '메칠디하이드로자스모네이트'],
  },
  {
    inci: 'Phenethyl Alcohol',
    role: 'fragrance',
    names: ['Phenylethyl Alcohol'],
    ja: ['フェネチルアルコール', 'フェニルエチルアルコール'],
    ko: ['페네틸알코올', '페네칠알코올'],
  },
  { inci: 'Phenylpropanol', role: 'fragrance', ja: ['フェニルプロパノール'], ko: ['페닐프로판올'] },
  { inci: 'Raspberry Ketone', role: 'fragrance', ja: ['ラズベリーケトン'], ko: ['라즈베리케톤'] },
  { inci: 'Menthyl Lactate', role: 'fragrance', ja: ['乳酸メンチル'], ko: ['멘틸락테이트'] },
  {
    inci: 'Menthoxypropanediol',
    role: 'fragrance',
    ja: ['メントキシプロパンジオール'],
    ko: ['멘톡시프로판다이올', '멘톡시프로판디올'],
  },
  { inci: 'Hexyl Salicylate', role: 'fragrance' },
  { inci: 'Thymol', role: 'fragrance', ja: ['チモール'], ko: ['티몰'] },
];
