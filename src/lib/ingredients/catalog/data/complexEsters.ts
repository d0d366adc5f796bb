import type { CatalogIngredient } from '../types';

/** Esters of diacids, polyols and sterols, and related ethers. */
export const COMPLEX_ESTERS: CatalogIngredient[] = [
  {
    inci: 'Dicaprylyl Carbonate',
    role: 'emollient',
    ja: ['炭酸ジカプリリル'],
    ko: ['다이카프릴릴카보네이트', '디카프릴릴카보네이트'],
  },
  {
    inci: 'Dicaprylyl Ether',
    role: 'emollient',
    ja: ['ジカプリリルエーテル'],
    ko: ['다이카프릴릴에터', '디카프릴릴에텔'],
  },
  { inci: 'Batyl Alcohol', role: 'emollient', ja: ['バチルアルコール'], ko: ['바틸알코올'] },
  {
    inci: 'Diisostearyl Malate',
    role: 'emollient',
    ja: ['リンゴ酸ジイソステアリル'],
    ko: ['다이아이소스테아릴말레이트', '디이소스테아릴말레이트'],
  },
  {
    inci: 'Dibutyl Adipate',
    role: 'emollient',
    ja: ['アジピン酸ジブチル'],
    ko: ['다이부틸아디페이트', '디부틸아디페이트'],
  },
  {
    inci: 'Diisopropyl Adipate',
    role: 'emollient',
    ja: ['アジピン酸ジイソプロピル'],
    ko: ['다이아이소프로필아디페이트', '디이소프로필아디페이트'],
  },
  {
    inci: 'Diisopropyl Sebacate',
    role: 'emollient',
    ja: ['セバシン酸ジイソプロピル'],
    ko: ['다이아이소프로필세바케이트', '디이소프로필세바케이트'],
  },
  {
    inci: 'Diethyl Sebacate',
    role: 'emollient',
    ja: ['セバシン酸ジエチル'],
    ko: ['다이에틸세바케이트', '디에칠세바케이트'],
  },
  {
    inci: 'Diethoxyethyl Succinate',
    role: 'emollient',
    ja: ['コハク酸ジエトキシエチル'],
    ko: ['다이에톡시에틸석시네이트', '디에톡시에칠석시네이트'],
  },
  {
    inci: 'Tridecyl Trimellitate',
    role: 'emollient',
    ja: ['トリメリト酸トリトリデシル'],
    ko: ['트라이데실트라이멜리테이트', '트리데실트리멜리테이트'],
  },
  {
    inci: 'Butylene Glycol Dicaprylate/Dicaprate',
    role: 'emollient',
    ja: ['ジ(カプリル酸/カプリン酸)BG', 'ジ(カプリル/カプリン酸)BG'],
    ko: [
      '부틸렌글라이콜다이카프릴레이트/다이카프레이트',
      '부틸렌글라이콜디카프릴레이트/디카프레이트',
    ],
  },
  {
    inci: 'Propylene Glycol Dicaprylate/Dicaprate',
    role: 'emollient',
    ja: ['ジ(カプリル酸/カプリン酸)PG'],
    ko: [
      '프로필렌글라이콜다이카프릴레이트/다이카프레이트',
      '프로필렌글라이콜디카프릴레이트/디카프레이트',
    ],
  },
  {
    inci: 'Propylene Glycol Dicaprate',
    role: 'emollient',
    ja: ['ジカプリン酸PG', 'ジカプリン酸プロピレングリコール'],
  },
  {
    inci: 'Neopentyl Glycol Diheptanoate',
    role: 'emollient',
    ja: ['ジヘプタン酸ネオペンチルグリコール'],
    ko: ['네오펜틸글라이콜다이헵타노에이트', '네오펜틸글라이콜디헵타노에이트'],
  },
  {
    inci: 'Neopentyl Glycol Dicaprate',
    role: 'emollient',
    ja: ['ジカプリン酸ネオペンチルグリコール'],
    ko: ['네오펜틸글라이콜다이카프레이트', '네오펜틸글라이콜디카프레이트'],
  },
  {
    inci: 'Pentaerythrityl Tetraethylhexanoate',
    role: 'emollient',
    ja: [
      'テトラエチルヘキサン酸ペンタエリスリチル',
      'テトラ2-エチルヘキサン酸ペンタエリトリット',
      'テトラオクタン酸ペンタエリスリチル',
    ],
    ko: ['펜타에리스리틸테트라에틸헥사노에이트', '펜타에리스리틸테트라에칠헥사노에이트'],
  },
  {
    inci: 'Pentaerythrityl Tetraisostearate',
    role: 'emollient',
    ja: ['テトライソステアリン酸ペンタエリスリチル'],
    ko: ['펜타에리스리틸테트라아이소스테아레이트', '펜타에리스리틸테트라이소스테아레이트'],
  },
  {
    inci: 'Dipentaerythrityl Hexahydroxystearate/Hexastearate/Hexarosinate',
    role: 'emollient',
    ja: ['ヘキサ(ヒドロキシステアリン酸/ステアリン酸/ロジン酸)ジペンタエリスリチル'],
  },
  {
    inci: 'Bis-Diglyceryl Polyacyladipate-2',
    role: 'emollient',
    ja: ['ビスジグリセリルポリアシルアジペート-2'],
    ko: ['비스-다이글리세릴폴리아실아디페이트-2', '비스-디글리세릴폴리아실아디페이트-2'],
  },
  {
    inci: 'Dimer Dilinoleyl Dimer Dilinoleate',
    role: 'emollient',
    ja: ['ダイマージリノール酸ダイマージリノレイル'],
  },
  {
    inci: 'Phytosteryl Macadamiate',
    role: 'emollient',
    ja: ['マカデミアナッツ脂肪酸フィトステリル', 'マカデミアナッツ油脂肪酸フィトステリル'],
    ko: ['피토스테릴마카다미에이트'],
  },
  {
    inci: 'Phytosteryl/Octyldodecyl Lauroyl Glutamate',
    role: 'emollient',
    ja: [
      'ラウロイルグルタミン酸ジ(フィトステリル/オクチルドデシル)',
      'N-ラウロイル-L-グルタミン酸ジ(フィトステリル・2-オクチルドデシル)',
    ],
    ko: ['피토스테릴/옥틸도데실라우로일글루타메이트'],
  },
  {
    inci: 'Phytosteryl/Behenyl/Octyldodecyl Lauroyl Glutamate',
    role: 'emollient',
    ja: ['ラウロイルグルタミン酸ジ(オクチルドデシル/フィトステリル/ベヘニル)'],
  },
  {
    inci: 'Phytosteryl/Isostearyl/Cetyl/Stearyl/Behenyl Dimer Dilinoleate',
    role: 'emollient',
    ja: ['ダイマージリノール酸(フィトステリル/イソステアリル/セチル/ステアリル/ベヘニル)'],
    ko: ['피토스테릴/이소스테아릴/세틸/스테아릴/베헤닐다이머디리놀리에이트'],
  },
  {
    inci: 'Bis-Behenyl/Isostearyl/Phytosteryl Dimer Dilinoleyl Dimer Dilinoleate',
    role: 'emollient',
    ja: ['ダイマージリノール酸ダイマージリノレイルビス(ベヘニル/イソステアリル/フィトステリル)'],
  },
];
