import type { CatalogIngredient } from '../types';

export const PEPTIDES_AND_PROTEINS: CatalogIngredient[] = [
  {
    inci: 'Acetyl Hexapeptide-8',
    role: 'skinConditioner',
    names: ['Argireline', 'Acetyl Hexapeptide-3'],
    ja: ['アセチルヘキサペプチド-8'],
    ko: ['아세틸헥사펩타이드-8'],
  },
  {
    inci: 'Copper Tripeptide-1',
    role: 'skinConditioner',
    ja: ['トリペプチド-1銅'],
    ko: ['카퍼트라이펩타이드-1', '카퍼트리펩타이드-1'],
  },
  {
    inci: 'Tripeptide-1',
    role: 'skinConditioner',
    ja: ['トリペプチド-1'],
    ko: ['트라이펩타이드-1', '트리펩타이드-1'],
  },
  {
    inci: 'Hexapeptide-9',
    role: 'skinConditioner',
    ja: ['ヘキサペプチド-9'],
    ko: ['헥사펩타이드-9'],
  },
  {
    inci: 'Palmitoyl Tripeptide-1',
    role: 'skinConditioner',
    ja: ['パルミトイルトリペプチド-1'],
    ko: ['팔미토일트라이펩타이드-1', '팔미토일트리펩타이드-1'],
  },
  {
    inci: 'Palmitoyl Tripeptide-5',
    role: 'skinConditioner',
    ja: ['パルミトイルトリペプチド-5'],
    ko: ['팔미토일트라이펩타이드-5', '팔미토일트리펩타이드-5'],
  },
  {
    inci: 'Palmitoyl Tetrapeptide-7',
    role: 'skinConditioner',
    ja: ['パルミトイルテトラペプチド-7'],
    ko: ['팔미토일테트라펩타이드-7'],
  },
  {
    inci: 'Palmitoyl Pentapeptide-4',
    role: 'skinConditioner',
    ja: ['パルミトイルペンタペプチド-4'],
    ko: ['팔미토일펜타펩타이드-4'],
  },
  {
    inci: 'Palmitoyl Hexapeptide-12',
    role: 'skinConditioner',
    ja: ['パルミトイルヘキサペプチド-12'],
    ko: ['팔미토일헥사펩타이드-12'],
  },
  {
    inci: 'Palmitoyl Oligopeptide',
    role: 'skinConditioner',
    ja: ['パルミトイルオリゴペプチド'],
    ko: ['팔미토일올리고펩타이드'],
  },
  {
    inci: 'sh-Oligopeptide-1',
    role: 'skinConditioner',
    names: ['EGF', 'rh-Oligopeptide-1'],
    ja: [
      'ヒト遺伝子組換オリゴペプチド-1',
      '合成ヒト遺伝子組換オリゴペプチド-1',
      'ヒトオリゴペプチド-1',
    ],
    ko: ['에스에이치-올리고펩타이드-1', '알에이치-올리고펩타이드-1'],
  },
  { inci: 'Collagen', role: 'skinConditioner', ja: ['コラーゲン'], ko: ['콜라겐'] },
  {
    inci: 'Soluble Collagen',
    role: 'skinConditioner',
    ja: ['水溶性コラーゲン', '水溶性コラーゲン液'],
    ko: ['수용성콜라겐'],
  },
  {
    inci: 'Hydrolyzed Collagen',
    role: 'skinConditioner',
    names: ['Hydrolysed Collagen'],
    ja: ['加水分解コラーゲン', '加水分解コラーゲン末', '加水分解コラーゲン液'],
    ko: ['하이드롤라이즈드콜라겐'],
  },
  {
    inci: 'Collagen Extract',
    role: 'skinConditioner',
    ja: ['コラーゲンエキス'],
    ko: ['콜라겐추출물'],
  },
  {
    inci: 'Succinoyl Atelocollagen',
    role: 'skinConditioner',
    ja: [
      'サクシノイルアテロコラーゲン',
      'サクシニルアテロコラーゲン',
      'サクシニルアテロコラーゲン液',
    ],
  },
  {
    inci: 'Hydrolyzed Elastin',
    role: 'skinConditioner',
    ja: ['加水分解エラスチン'],
    ko: ['하이드롤라이즈드엘라스틴'],
  },
  {
    inci: 'Hydrolyzed Conchiolin Protein',
    role: 'skinConditioner',
    ja: ['加水分解コンキオリン', '加水分解コンキオリンタンパク', '加水分解コンキオリン液'],
  },
  {
    inci: 'Sodium Dilauramidoglutamide Lysine',
    role: 'skinConditioner',
    ja: ['ジラウロイルグルタミン酸リシンNa', 'ジラウラミドグルタミドリシンNa'],
  },
];
