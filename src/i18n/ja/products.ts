export const products = {
 "category": {
  "cleanser": "洗顔料",
  "toner": "化粧水",
  "serum": "美容液",
  "moisturiser": "クリーム",
  "sunscreen": "日焼け止め",
  "base": "ベース",
  "lip": "リップ",
  "eye": "アイ",
  "other": "その他"
 },
 "status": {
  "all": "すべて",
  "in_use": "使用中",
  "stopped": "休止中",
  "wanted": "欲しい",
  "used_up": "使い切り"
 },
 "statusDescription": {
  "in_use": "使用日数に数えます",
  "stopped": "お休み中、または使うのをやめた",
  "wanted": "気になる、また買いたい",
  "used_up": "リマインダーは解除されます"
 },
 "collection": {
  "noAccount": "アカウント登録は不要です",
  "inUseCount": "使用中 {{count, number}}",
  "limitedCount": "登録 {{productCount}}/{{limit}}",
  "add": "アイテムを追加",
  "addFirst": "最初のアイテムを追加",
  "choose": "アイテムを選ぶ",
  "setUpWatchList": "注意したい成分を登録する",
  "emptyTitle": "コスメの記録をはじめよう",
  "emptyMessage": "毎日使うものから登録しましょう。使用日数の計算と成分チェックはNajimiにおまかせください。",
  "filter": "ステータスで絞り込む",
  "search": "検索",
  "closeSearch": "検索を閉じる",
  "searchPlaceholder": "商品名・ブランド・成分",
  "sort": "並べ替え",
  "order": {
   "recent": "追加が新しい順",
   "name": "名前順",
   "useDays": "使用日数が多い順",
   "reminderDate": "使い切り日が近い順"
  },
  "showAll": "すべてのアイテムを表示",
  "noResults": {
   "search": {
    "title": "見つかりませんでした",
    "message": "別の商品名、ブランド、成分でお試しください。"
   },
   "in_use": {
    "title": "使用中のアイテムはありません",
    "message": "「使用中」にすると、使用日数のカウントが始まります。"
   },
   "stopped": {
    "title": "休止中のアイテムはありません",
    "message": "使うのをお休みしたアイテムがここに並びます。"
   },
   "wanted": {
    "title": "欲しいアイテムはまだありません",
    "message": "「欲しい」に登録すると、買う前に成分を確認できます。"
   },
   "used_up": {
    "title": "使い切ったアイテムはありません",
    "message": "使い切ったアイテムは、レビューと一緒にここに残ります。"
   }
  },
  "unreadable_other": "{{count}}件のアイテムを読み込めませんでした。端末には残っていますが、表示や書き出しはされません。"
 },
 "product": {
  "newTitle": "アイテムを追加",
  "editTitle": "アイテムを編集",
  "name": "商品名",
  "nameRequired": "商品名を入力してください。",
  "brand": "ブランド",
  "category": "カテゴリー",
  "status": "ステータス",
  "startDate": {
   "in_use": "使い始めた日",
   "stopped": "休止した日",
   "wanted": "登録日",
   "used_up": "使い切った日"
  },
  "useStartDate": "使い始めた日（任意）",
  "useStartTooLate": "終了日より後の日付は選べません。",
  "saved": "「{{name}}」を保存しました。",
  "view": "アイテムを見る",
  "useDays": "使用日数",
  "spanDays": "通算日数",
  "changeStatus": "ステータス変更",
  "statusChanged": "今日から「{{status}}」",
  "changeDate": "日付を変更",
  "delete": "アイテムを削除",
  "deleteTitle": "「{{name}}」を削除しますか？",
  "deleteMessage": "レビュー、履歴、写真、リマインダーも削除されます。この操作は取り消せません。"
 },
 "photo": {
  "title": "アイテムの写真",
  "add": "写真を追加",
  "change": "写真を変更",
  "view": "写真を拡大",
  "camera": "写真を撮る",
  "library": "ライブラリから選ぶ",
  "remove": "写真を削除",
  "shutter": "シャッター",
  "failed": "写真を読み込めませんでした。別の写真を選ぶか、端末の設定で写真へのアクセスをご確認ください。",
  "cameraFailed": "カメラを使えませんでした。もう一度試すか、ライブラリから選んでください。",
  "deniedTitle": "カメラを使えません",
  "deniedMessage": "撮影するには、設定でカメラへのアクセスを許可してください。写真はこの端末に保存されます。"
 },
 "history": {
  "title": "ステータス履歴",
  "edit": "履歴を編集",
  "ongoing": "現在",
  "period": "期間{{number}}",
  "currentPeriod": "現在の期間",
  "startDate": "開始日",
  "endDate": "終了日",
  "addEarlier": "前の期間を追加",
  "addLater": "次の期間を追加",
  "remove": "削除",
  "linked": "この2つの日付は連動します",
  "separate": "別々にする",
  "invalid": "保存するには、エラーのある日付を修正してください。",
  "error": {
   "overlap": "前の期間と重なっています。",
   "endBeforeStart": "終了日は開始日以降にしてください。",
   "futureDate": "未来の日付は選べません。"
  }
 },
 "reminder": {
  "date": "使い切り予定日",
  "upcoming": "{{date}}まで",
  "dueToday": "今日まで",
  "overdue_other": "{{count, number}}日超過",
  "afterOpening": "開封後",
  "shortcut": "{{monthCount}}か月",
  "shortcutLabel": "開封から{{monthCount}}か月後",
  "channelName": "使い切りリマインダー",
  "notificationBody": "今日は、設定した使い切り予定日です。",
  "notificationsOff": "通知がオフです。日付は保存されていますが、お知らせは届きません。",
  "allowNotifications": "通知を許可する",
  "removeTitle": "リマインダーも解除しますか？",
  "removeMessage": "休止したアイテムに、使い切り予定日が設定されています。",
  "remove": "解除する",
  "keep": "そのままにする"
 },
 "aspect": {
  "redness": "赤み",
  "tightness": "つっぱり",
  "oiliness": "ベタつき",
  "pores": "毛穴",
  "breakouts": "ニキビ",
  "scent": "香り"
 },
 "level": {
  "none": "なし",
  "slight": "少し",
  "noticeable": "気になる",
  "strong": "強い"
 },
 "reaction": {
  "redness": {
   "noticeable": "気になる赤み",
   "strong": "強い赤み"
  },
  "tightness": {
   "noticeable": "気になるつっぱり",
   "strong": "強いつっぱり"
  },
  "breakouts": {
   "noticeable": "気になるニキビ",
   "strong": "ひどいニキビ"
  },
  "dated": "{{date}}に{{symptom}}"
 },
 "scentPreference": {
  "liked": "好き",
  "neutral": "ふつう",
  "disliked": "苦手"
 },
 "scentSummary": {
  "liked": "香りは好き",
  "neutral": "香りはふつう",
  "disliked": "香りは苦手"
 },
 "review": {
  "newTitle": "使い心地はどうでしたか？",
  "editTitle": "レビューを編集",
  "listTitle": "レビュー",
  "add": "レビュー",
  "empty": "レビューはまだありません。数日使ったら記録してみましょう。",
  "countSince": "{{date}}から{{count, number}}件",
  "showAll": "{{count, number}}件のレビューをすべて表示",
  "score": "スコア {{score}}",
  "noScore": "スコアはまだありません",
  "trendSummary": "スコアの推移（古い順）：{{scores}}",
  "date": "レビューの日付",
  "lastUseDate": "最後に使った日：{{date}}",
  "oilinessLabel": "テカリ・ベタつき",
  "scentPreference": "香りの好み",
  "memo": "メモ",
  "memoPlaceholder": "天気、使った量、一緒に使ったものなど",
  "delete": "レビューを削除",
  "deleteTitle": "このレビューを削除しますか？",
  "deleteMessage": "評価とメモが削除されます。この操作は取り消せません。"
 }
};
