import type { CatalogIngredient } from '../types';

export const POLYGLYCERYL_EMULSIFIERS: CatalogIngredient[] = [
  {
    inci: 'Polyglyceryl-2 Stearate',
    role: 'emulsifier',
    ja: ['ステアリン酸ポリグリセリル-2'],
    ko: ['폴리글리세릴-2스테아레이트'],
  },
  {
    inci: 'Polyglyceryl-2 Diisostearate',
    role: 'emulsifier',
    ja: ['ジイソステアリン酸ポリグリセリル-2'],
    ko: ['폴리글리세릴-2다이아이소스테아레이트', '폴리글리세릴-2디이소스테아레이트'],
  },
  {
    inci: 'Polyglyceryl-2 Triisostearate',
    role: 'emulsifier',
    ja: ['トリイソステアリン酸ポリグリセリル-2', 'トリイソステアリン酸ジグリセリル'],
    ko: ['폴리글리세릴-2트라이아이소스테아레이트', '폴리글리세릴-2트리이소스테아레이트'],
  },
  {
    inci: 'Polyglyceryl-2 Dipolyhydroxystearate',
    role: 'emulsifier',
    ja: ['ジポリヒドロキシステアリン酸ポリグリセリル-2'],
    ko: [
      '폴리글리세릴-2다이폴리하이드록시스테아레이트',
      '폴리글리세릴-2디폴리하이드록시스테아레이트',
    ],
  },
  {
    inci: 'Polyglyceryl-3 Diisostearate',
    role: 'emulsifier',
    ja: ['ジイソステアリン酸ポリグリセリル-3'],
    ko: ['폴리글리세릴-3다이아이소스테아레이트', '폴리글리세릴-3디이소스테아레이트'],
  },
  {
    inci: 'Polyglyceryl-3 Distearate',
    role: 'emulsifier',
    ja: ['ジステアリン酸ポリグリセリル-3'],
    ko: ['폴리글리세릴-3다이스테아레이트', '폴리글리세릴-3디스테아레이트'],
  },
  {
    inci: 'Polyglyceryl-3 Methylglucose Distearate',
    role: 'emulsifier',
    ja: ['ジステアリン酸ポリグリセリル-3メチルグルコース'],
    ko: [
      '폴리글리세릴-3메틸글루코오스다이스테아레이트',
      '폴리글리세릴-3메칠글루코오스디스테아레이트',
    ],
  },
  {
    inci: 'Polyglyceryl-3 Polyricinoleate',
    role: 'emulsifier',
    ja: ['ポリリシノレイン酸ポリグリセリル-3'],
    ko: ['폴리글리세릴-3폴리리시놀리에이트'],
  },
  {
    inci: 'Polyglyceryl-4 Caprate',
    role: 'emulsifier',
    ja: ['カプリン酸ポリグリセリル-4'],
    ko: ['폴리글리세릴-4카프레이트'],
  },
  {
    inci: 'Polyglyceryl-4 Isostearate',
    role: 'emulsifier',
    ja: ['イソステアリン酸ポリグリセリル-4'],
    ko: ['폴리글리세릴-4아이소스테아레이트', '폴리글리세릴-4이소스테아레이트'],
  },
  {
    inci: 'Polyglyceryl-6 Polyricinoleate',
    role: 'emulsifier',
    ja: ['ポリリシノレイン酸ポリグリセリル-6'],
    ko: ['폴리글리세릴-6폴리리시놀리에이트'],
  },
  {
    inci: 'Polyglyceryl-10 Laurate',
    role: 'emulsifier',
    ja: ['ラウリン酸ポリグリセリル-10'],
    ko: ['폴리글리세릴-10라우레이트'],
  },
  {
    inci: 'Polyglyceryl-10 Myristate',
    role: 'emulsifier',
    ja: ['ミリスチン酸ポリグリセリル-10', 'モノミリスチン酸デカグリセリル'],
    ko: ['폴리글리세릴-10미리스테이트'],
  },
  {
    inci: 'Polyglyceryl-10 Stearate',
    role: 'emulsifier',
    ja: ['ステアリン酸ポリグリセリル-10'],
    ko: ['폴리글리세릴-10스테아레이트'],
  },
  {
    inci: 'Polyglyceryl-10 Oleate',
    role: 'emulsifier',
    ja: ['オレイン酸ポリグリセリル-10'],
    ko: ['폴리글리세릴-10올리에이트'],
  },
  {
    inci: 'Polyglyceryl-10 Pentastearate',
    role: 'emulsifier',
    ja: ['ペンタステアリン酸ポリグリセリル-10', 'ペンタステアリン酸デカグリセリル'],
    ko: ['폴리글리세릴-10펜타스테아레이트'],
  },
];
