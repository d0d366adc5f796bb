import type { CatalogIngredient } from '../types';

export const ORGANIC_POWDERS: CatalogIngredient[] = [
  { inci: 'Cellulose', role: 'powder', ja: ['セルロース'], ko: ['셀룰로오스'] },
  {
    inci: 'Microcrystalline Cellulose',
    role: 'powder',
    ja: ['結晶セルロース'],
    ko: ['마이크로크리스탈린셀룰로오스'],
  },
  {
    inci: 'Zea Mays Starch',
    role: 'powder',
    names: ['Corn Starch'],
    ja: ['コーンスターチ', 'トウモロコシデンプン'],
    ko: ['옥수수전분'],
  },
  {
    inci: 'Oryza Sativa Starch',
    role: 'powder',
    names: ['Rice Starch'],
    ja: ['コメデンプン'],
    ko: ['쌀전분'],
  },
  { inci: 'Tapioca Starch', role: 'powder', ja: ['タピオカデンプン'], ko: ['타피오카전분'] },
  {
    inci: 'Aluminum Starch Octenylsuccinate',
    role: 'powder',
    ja: ['オクテニルコハク酸デンプンAl'],
    ko: ['알루미늄스타치옥테닐석시네이트'],
  },
  { inci: 'Maltodextrin', role: 'powder', ja: ['マルトデキストリン'], ko: ['말토덱스트린'] },
  { inci: 'Nylon-12', role: 'powder', ja: ['ナイロン-12'], ko: ['나일론-12'] },
  {
    inci: 'Polymethyl Methacrylate',
    role: 'powder',
    names: ['PMMA'],
    ja: ['ポリメタクリル酸メチル'],
    ko: ['폴리메틸메타크릴레이트', '폴리메칠메타크릴레이트'],
  },
  {
    inci: 'Methyl Methacrylate Crosspolymer',
    role: 'powder',
    ja: ['メタクリル酸メチルクロスポリマー'],
    ko: ['메틸메타크릴레이트크로스폴리머', '메칠메타크릴레이트크로스폴리머'],
  },
  {
    inci: 'HDI/Trimethylol Hexyllactone Crosspolymer',
    role: 'powder',
    ja: ['(HDI/トリメチロールヘキシルラクトン)クロスポリマー'],
    ko: [
      '에이치디아이/트라이메틸올헥실락톤크로스폴리머',
      '에이치디아이/트리메칠올헥실락톤크로스폴리머',
    ],
  },
  {
    inci: 'Polyethylene Terephthalate',
    role: 'powder',
    ko: ['폴리에틸렌테레프탈레이트', '폴리에칠렌테레프탈레이트'],
  },
  { inci: 'PTFE', role: 'powder', names: ['Polytetrafluoroethylene'], ko: ['피티에프이'] },
];
