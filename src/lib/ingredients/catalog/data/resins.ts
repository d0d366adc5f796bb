import type { CatalogIngredient } from '../types';

/** Resins and monomers of nail, lash and lip products. Most are in patch-test series. */
export const RESINS: CatalogIngredient[] = [
  {
    inci: 'Colophonium',
    role: 'filmFormer',
    names: ['Colophony', 'Rosin'],
    ja: ['ロジン', 'コロホニウム'],
    ko: ['로진'],
  },
  { inci: 'Glyceryl Rosinate', role: 'filmFormer' },
  { inci: 'Hydroabietyl Alcohol', role: 'filmFormer', names: ['Abitol'] },
  { inci: 'Shellac', role: 'filmFormer', ja: ['セラック'], ko: ['쉘락'] },
  {
    inci: 'Nitrocellulose',
    role: 'filmFormer',
    ja: ['ニトロセルロース'],
    ko: ['나이트로셀룰로오스'],
  },
  {
    inci: 'Tosylamide/Formaldehyde Resin',
    role: 'filmFormer',
    names: ['Toluenesulfonamide Formaldehyde Resin'],
  },
  { inci: 'Tosylamide/Epoxy Resin', role: 'filmFormer' },
  { inci: 'Adipic Acid/Neopentyl Glycol/Trimellitic Anhydride Copolymer', role: 'filmFormer' },
  {
    inci: 'HEMA',
    role: 'filmFormer',
    names: ['2-Hydroxyethyl Methacrylate', 'Hydroxyethyl Methacrylate', '2-HEMA'],
    ja: ['メタクリル酸2-ヒドロキシエチル'],
    ko: ['헤마'],
  },
  {
    inci: 'Hydroxypropyl Methacrylate',
    role: 'filmFormer',
    names: ['2-Hydroxypropyl Methacrylate'],
    ko: ['하이드록시프로필메타크릴레이트'],
  },
  { inci: 'Ethyl Cyanoacrylate', role: 'filmFormer', ko: ['에틸시아노아크릴레이트'] },
  {
    inci: 'Styrax Benzoin Resin Extract',
    role: 'filmFormer',
    names: ['Benzoin Resin', 'Styrax Benzoin Gum'],
  },
];
