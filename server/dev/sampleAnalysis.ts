import type { AnalysisLanguage, AnalysisRequest } from '../src/analysis/schemas.js';

const SKIN_ASPECTS = [
  { key: 'redness', en: 'redness', ja: '赤み' },
  { key: 'tightness', en: 'tightness', ja: 'つっぱり' },
  { key: 'oiliness', en: 'oiliness', ja: 'ベタつき' },
  { key: 'pores', en: 'pores', ja: '毛穴' },
  { key: 'breakouts', en: 'breakouts', ja: 'ニキビ' },
] as const;

/** Fills a fixed text with figures from `products`, so that it agrees with the app's chart. */
export function buildSampleAnalysis(
  { products }: AnalysisRequest,
  language: AnalysisLanguage,
): string {
  const aspects = SKIN_ASPECTS.map((aspect) => ({
    ...aspect,
    levelSum: products.reduce((sum, { levels }) => sum + levels[aspect.key], 0),
  }));
  const highest = aspects.reduce((max, aspect) => (aspect.levelSum > max.levelSum ? aspect : max));
  const lowest = aspects.reduce((min, aspect) => (aspect.levelSum <= min.levelSum ? aspect : min));
  const affectedCount = products.filter(({ levels }) => levels[highest.key] >= 1).length;

  const paragraphsByLanguage = {
    en: [
      `Across your reviews, the highest average level is for ${highest.en} and the lowest is for ${lowest.en}.`,
      `You rated ${highest.en} as slight or more for ${affectedCount} of ${products.length} products. Comparing their ingredient lists with the others may show what they share, though a shared ingredient is a pattern and not a cause.`,
      'Changing one product at a time, and reviewing it again after two weeks, will make the picture clearer.',
      'This is sample output from the development server, not from an AI model.',
    ],
    ja: [
      `これまでのレビューでは、平均がもっとも高いのは「${highest.ja}」、もっとも低いのは「${lowest.ja}」でした。`,
      `${products.length}点のうち${affectedCount}点で「${highest.ja}」が記録されています。ほかのアイテムと成分を見比べると、共通点が見つかるかもしれません。ただし、共通する成分が原因とは限りません。`,
      'アイテムを1点ずつ切り替えて、2週間後にもう一度レビューすると、傾向がより見えやすくなります。',
      'これは開発用サーバーのサンプル出力です。AIによる分析ではありません。',
    ],
  };
  return paragraphsByLanguage[language].join('\n\n');
}
