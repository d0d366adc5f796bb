import type { CatalogIngredient } from '../types';

export const HAIR_DYES: CatalogIngredient[] = [
  {
    inci: 'p-Phenylenediamine',
    role: 'colorant',
    names: ['PPD', 'Paraphenylenediamine', '4-Phenylenediamine'],
    ja: ['パラフェニレンジアミン'],
    ko: ['p-페닐렌디아민'],
  },
  {
    inci: 'Toluene-2,5-Diamine',
    role: 'colorant',
    names: ['p-Toluenediamine', 'Toluene-2,5-Diamine Sulfate'],
    ja: ['トルエン-2,5-ジアミン', '硫酸トルエン-2,5-ジアミン'],
    ko: ['톨루엔-2,5-디아민'],
  },
  {
    inci: 'p-Aminophenol',
    role: 'colorant',
    names: ['4-Aminophenol'],
    ja: ['パラアミノフェノール'],
    ko: ['p-아미노페놀'],
  },
  {
    inci: 'm-Aminophenol',
    role: 'colorant',
    names: ['3-Aminophenol'],
    ja: ['メタアミノフェノール'],
    ko: ['m-아미노페놀'],
  },
  { inci: 'Resorcinol', role: 'colorant', ja: ['レゾルシン'], ko: ['레조시놀'] },
];
