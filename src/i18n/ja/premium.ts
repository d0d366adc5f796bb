export const premium = {
 "paywall": {
  "title": "Najimi プレミアム",
  "reason": {
   "none": "記録をもっと自由に、もっと便利に。",
   "products": "無料で登録できる{{limit}}アイテムに達しました。",
   "photos": "写真の追加はプレミアムの機能です。",
   "aiSearch": "AI検索はプレミアムの機能です。",
   "skinTendency": "肌傾向の分析はプレミアムの機能です。"
  },
  "feature": {
   "products": {
    "title": "登録数が無制限",
    "description": "過去のアイテムもまとめて記録"
   },
   "photos": {
    "title": "写真",
    "description": "アイテムがひと目でわかる"
   },
   "aiSearch": {
    "title": "AI検索",
    "description": "商品名から成分を下書き"
   },
   "skinTendency": {
    "title": "肌傾向",
    "description": "あなたの記録をAIが要約"
   }
  },
  "plans": "プラン",
  "plan": {
   "year": {
    "name": "年額プラン",
    "renewal": "1年ごとに自動更新",
    "terms": "年額{{price}}。解約するまで自動更新されます"
   },
   "month": {
    "name": "月額プラン",
    "renewal": "1か月ごとに自動更新",
    "terms": "月額{{price}}。解約するまで自動更新されます"
   }
  },
  "loadingPlans": "プランを読み込んでいます…",
  "plansFailed": "プランを読み込めませんでした。ストアを利用できないか、オフラインの可能性があります。",
  "purchase": "購入する",
  "restore": "購入を復元",
  "purchaseFailed": "購入を完了できませんでした。無料プランのままです。",
  "restoreFailed": "ストアに接続できず、復元できませんでした。時間をおいてお試しください。",
  "nothingToRestore": "このストアアカウントに有効なサブスクリプションはありません。",
  "successTitle": "プレミアムになりました",
  "successMessage": "無制限の登録、写真、AI検索、肌傾向をご利用いただけます。",
  "continue": "続ける"
 },
 "ai": {
  "search": "AI検索",
  "searching": "検索中…",
  "needsConnection": "インターネット接続が必要です",
  "unavailable": "このバージョンではAIを利用できません",
  "searchFailed": "自動入力できませんでした。手動で入力してください。",
  "replaceTitle": "入力済みの成分を置き換えますか？",
  "replaceMessage": "入力した成分がAIの下書きに置き換わります。",
  "replace": "下書きを使う",
  "keep": "入力内容を残す",
  "draftTag": "AI下書き・未確認",
  "draftNotice": "AIによる下書きで、パッケージとは未照合です。誤りを含むことがある参考情報で、医学的な助言ではありません。",
  "confirmDraft": "パッケージで確認しました"
 },
 "consent": {
  "title": "AIを使う前に",
  "message": "AI機能を使うときだけ、次の情報がNajimiのサーバーを経由して外部のAI事業者に送信されます。",
  "searchData": "商品名とブランド",
  "analysisData": "レビューしたアイテムのカテゴリー、平均レベル、使用日数、成分名と、アプリの言語",
  "privateTitle": "送信しないもの",
  "privateData": "メモ、写真、日付、注意・合うリスト",
  "revokeHint": "同意は設定からいつでも取り消せます。",
  "agree": "同意して続ける",
  "decline": "今はしない"
 },
 "tendency": {
  "title": "肌傾向",
  "subtitle": "AIによる要約",
  "disclaimer": "AIによる要約は参考情報であり、医学的な助言ではありません。",
  "radarHint": "0 なし · 3 強い",
  "resultTitle": "分析結果",
  "emptyTitle": "肌の傾向を知ろう",
  "emptyMessage": "レビューの評価と成分をもとに、肌の反応の傾向をAIがまとめます。",
  "analyse": "分析する",
  "analysing": "分析しています。最大45秒ほどかかります。",
  "needsReviews": "レビューが{{count}}件必要です",
  "failed": "分析できませんでした。もう一度お試しください。",
  "busy": "AIが混み合っています。時間をおいてお試しください。"
 }
};
