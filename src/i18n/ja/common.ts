export const common = {
 "common": {
  "add": "追加",
  "back": "戻る",
  "cancel": "キャンセル",
  "close": "閉じる",
  "delete": "削除",
  "deleted": "「{{name}}」を削除しました",
  "dismiss": "シートを閉じる",
  "none": "なし",
  "off": "オフ",
  "on": "オン",
  "openSettings": "設定を開く",
  "retry": "再試行",
  "save": "保存",
  "separator": "、",
  "showAll": "すべて表示",
  "showMore": "ほか{{count, number}}件",
  "undo": "元に戻す"
 },
 "tab": {
  "Collection": "コレクション",
  "Calendar": "カレンダー",
  "Compatibility": "相性",
  "Ingredients": "成分",
  "Settings": "設定"
 },
 "count": {
  "dayUnit_other": "日間",
  "days_other": "{{count, number}}日間",
  "products_other": "{{count, number}}アイテム",
  "reviews_other": "レビュー{{count, number}}件"
 },
 "date": {
  "pattern": {
   "short": "M月d日",
   "medium": "yyyy年M月d日",
   "long": "yyyy年M月d日",
   "weekday": "E",
   "weekdayShort": "M月d日(E)",
   "month": "M月",
   "year": "yyyy年",
   "monthYear": "yyyy年M月",
   "shortMonthYear": "yyyy年M月"
  },
  "today": "今日",
  "todayWithDate": "今日 {{date}}",
  "range": "{{start}}〜{{end}}",
  "notSet": "未設定",
  "clear": "日付なし",
  "chooseMonth": "月を選ぶ",
  "previousDay": "前の日",
  "nextDay": "次の日",
  "previousMonth": "前の月",
  "nextMonth": "次の月",
  "previousYear": "前の年",
  "nextYear": "次の年"
 },
 "form": {
  "counter": "{{length, number}} / {{limit, number}}",
  "tooLong": "{{limit, number}}文字以内で入力してください。",
  "discardTitle": "変更を破棄しますか？",
  "discardMessage": "入力した内容はまだ保存されていません。",
  "discard": "破棄する",
  "keepEditing": "編集を続ける"
 },
 "missing": {
  "title": "見つかりません",
  "message": "この記録は削除されています。",
  "action": "前の画面に戻る"
 },
 "crash": {
  "title": "問題が発生しました",
  "message": "保存済みの記録は、この端末に残っています。"
 },
 "error": {
  "saveFailed": "保存できませんでした。端末の空き容量を確認して、もう一度お試しください。",
  "linkFailed": "開けませんでした。端末の設定からご確認ください。",
  "productLimit": "無料プランで登録できるのは{{productLimit}}アイテムまでです。",
  "premiumRequired": "写真の追加にはプレミアムが必要です。新しい写真を外すと保存できます。",
  "ruleLimit": "登録できる成分は{{ruleLimit}}件までです。不要な成分を削除してください。",
  "valueTooLarge": "保存できる上限（1.8MB）に達しました。古い記録を短くするか削除してください。",
  "notABackup": "このファイルはNajimiのバックアップではありません。データは変更されていません。",
  "backupTruncated": "バックアップが途中で切れています。もう一度コピーまたはダウンロードしてください。データは変更されていません。",
  "backupDamaged": "バックアップの一部が壊れています。別のコピーをお試しください。データは変更されていません。",
  "backupNewerVersion": "新しいバージョンのNajimiで作成されたバックアップです。アプリを更新してください。データは変更されていません。",
  "backupInvalidRecord": "バックアップに正しくない記録が含まれています。データは変更されていません。",
  "backupTooLarge": "バックアップの上限は2GB（写真以外は64MB）です。",
  "located": "{{message}}該当箇所：{{location}}"
 }
};
