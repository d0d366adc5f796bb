import type { CatalogIngredient } from '../types';

export const ANTIOXIDANTS: CatalogIngredient[] = [
  {
    inci: 'BHT',
    role: 'antioxidant',
    names: ['Butylated Hydroxytoluene', 'Butylhydroxytoluene'],
    ja: ['ジブチルヒドロキシトルエン'],
    ko: ['비에이치티'],
  },
  {
    inci: 'BHA',
    role: 'antioxidant',
    names: ['Butylated Hydroxyanisole', 'Butylhydroxyanisole'],
    ja: ['ブチルヒドロキシアニソール'],
    ko: ['비에이치에이'],
  },
  { inci: 'TBHQ', role: 'antioxidant', names: ['tert-Butylhydroquinone'] },
  { inci: 'Propyl Gallate', role: 'antioxidant', ja: ['没食子酸プロピル'], ko: ['프로필갈레이트'] },
  { inci: 'Dodecyl Gallate', role: 'antioxidant', names: ['Lauryl Gallate'] },
  {
    inci: 'Sodium Metabisulfite',
    role: 'antioxidant',
    names: ['Sodium Disulfite'],
    ja: ['ピロ亜硫酸Na', 'ピロ亜硫酸ナトリウム'],
    ko: ['소듐메타바이설파이트'],
  },
  {
    inci: 'Sodium Sulfite',
    role: 'antioxidant',
    ja: ['亜硫酸Na', '無水亜硫酸ナトリウム'],
    ko: ['소듐설파이트'],
  },
  {
    inci: 'Hydroxyacetophenone',
    role: 'antioxidant',
    ja: ['ヒドロキシアセトフェノン'],
    ko: ['하이드록시아세토페논'],
  },
  {
    inci: 'Pentaerythrityl Tetra-Di-t-Butyl Hydroxyhydrocinnamate',
    role: 'antioxidant',
    ja: ['テトラ(ジ-t-ブチルヒドロキシヒドロケイヒ酸)ペンタエリスリチル'],
    ko: [
      '펜타에리스리틸테트라-다이-t-부틸하이드록시하이드로신나메이트',
      '펜타에리스리틸테트라-디-t-부틸하이드록시하이드로신나메이트',
    ],
  },
  {
    inci: 'Ubiquinone',
    role: 'antioxidant',
    names: ['Coenzyme Q10'],
    ja: ['ユビキノン', 'ユビデカレノン'],
    ko: ['유비퀴논'],
  },
  { inci: 'Ferulic Acid', role: 'antioxidant', ja: ['フェルラ酸'], ko: ['페룰릭애씨드'] },
  { inci: 'Resveratrol', role: 'antioxidant', ja: ['レスベラトロール'], ko: ['레스베라트롤'] },
  {
    inci: 'Glutathione',
    role: 'antioxidant',
    ja: ['グルタチオン'],
    ko: ['글루타티온', '글루타치온'],
  },
  { inci: 'Ergothioneine', role: 'antioxidant', ja: ['エルゴチオネイン'], ko: ['에르고티오네인'] },
  { inci: 'Astaxanthin', role: 'antioxidant', ja: ['アスタキサンチン'], ko: ['아스타잔틴'] },
  { inci: 'Fullerenes', role: 'antioxidant', ja: ['フラーレン'], ko: ['풀러린'] },
  { inci: 'Superoxide Dismutase', role: 'antioxidant', ja: ['スーパーオキシドジスムターゼ'] },
];
