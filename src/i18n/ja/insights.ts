export const insights = {
 "calendar": {
  "usedCount_other": "この月に使ったアイテム {{count, number}}",
  "backToToday": "今日に戻る",
  "emptyTitle": "使った期間がひと目でわかります",
  "emptyMessage": "アイテムを「使用中」にすると、ここに表示されます。",
  "emptyMonthTitle": "この月の記録はありません",
  "emptyMonthMessage": "{{month}}に使ったアイテムはありません。",
  "showMonth": "{{month}}を表示",
  "day": "{{day}}日",
  "review": "レビュー",
  "reaction": "肌トラブル",
  "reviewOnDay": "{{day}}日にレビュー",
  "reactionOnDay": "{{day}}日に肌トラブル",
  "openDay": "詳しく見る",
  "sameDay": "この日",
  "daysEarlier_other": "{{count}}日前",
  "change": {
   "started": "{{when}}に使用開始",
   "stopped": "{{when}}に休止",
   "usedUp": "{{when}}に使い切り"
  },
  "changes": "開始・休止",
  "changesTitle": "直前{{dayCount}}日間に開始・休止したアイテム",
  "inUseTitle": "この日に使っていたアイテム",
  "noReviews": "この日のレビューはありません",
  "noChanges": "最近の開始・休止はありません",
  "noUse": "使用中のアイテムはありません",
  "note": "時期が重なっていても、肌トラブルの原因とは限りません。"
 },
 "compatibility": {
  "emptyTitle": "肌に合うものを見つけよう",
  "emptyMessage": "レビューを書くと、相性が表示されます。",
  "select": "{{name}}を選択",
  "selectMore_other": "あと{{count}}つ選ぶと比較できます"
 },
 "compare": {
  "title": "比較",
  "averageScore": "平均スコア",
  "useDays_other": "使用{{count, number}}日",
  "averageLevels": "平均レベル",
  "levelHint": "短いほど穏やか",
  "levelSummary": "{{label}}：{{first}}と{{second}}",
  "shared": "共通の成分",
  "exclusive": "こちらのみ",
  "noIngredients": "「{{name}}」の成分は未入力です。入力すると成分を比較できます。"
 },
 "patterns": {
  "title": "パターン",
  "subtitle": "肌トラブルの共通点",
  "loading": "成分を確認しています…",
  "source_other": "レビュー済みの{{count, number}}アイテムをもとに、この端末で集計しています。",
  "together": "いつも同じアイテムに入っています",
  "watching": "登録済み",
  "count": {
   "reacted": "トラブルがあった{{totalCount}}点中{{productCount}}点",
   "tolerated": "肌に合った{{totalCount}}点中{{productCount}}点"
  },
  "reacted": "トラブルあり",
  "tolerated": "肌に合った",
  "chance": "アイテムが少ないと、偶然の一致もあります。参考情報であり、医学的な助言ではありません。",
  "method": "赤み・つっぱり・ニキビが「気になる」以上なら肌トラブル、{{dayCount}}日以上使ってレビューにトラブルがなければ「肌に合った」と数えます。成分が未入力、またはAIの下書きが未確認のアイテムは除きます。",
  "emptyTitle": "目立つ共通点はまだありません",
  "nextStep": {
   "tolerated": "肌に合っているアイテムも、成分とレビューを記録しましょう。候補を絞り込めます。",
   "reacted": "以前に合わなかったアイテムがあれば、成分とレビューを記録してみましょう。",
   "continue": "トラブルがあったアイテムに特に多い成分はありません。新しいアイテムを試したら、記録を続けましょう。"
  }
 }
};
