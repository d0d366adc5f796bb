export const settings = {
 "settings": {
  "subtitle": "記録はこの端末に保存されています",
  "planGroup": "プラン",
  "upgrade": "プレミアムにアップグレード",
  "freePlan": "無料プラン · {{limit}}アイテムまで",
  "active": "有効",
  "paidUntil": "{{date}}まで",
  "manageSubscription": "サブスクリプションを管理",
  "notifications": "通知",
  "permission": {
   "unknown": "不明",
   "granted": "許可済み",
   "askable": "未設定",
   "denied": "オフ"
  },
  "reminderTime": "通知する時刻",
  "hour": "時",
  "minute": "分",
  "remindAt": "{{time}}に通知する",
  "displayGroup": "表示",
  "appearance": "外観",
  "appearanceName": {
   "system": "端末に合わせる",
   "light": "ライト",
   "dark": "ダーク"
  },
  "language": "言語",
  "languageName": {
   "system": "端末に合わせる",
   "en": "English",
   "ja": "日本語"
  },
  "backupGroup": "バックアップ",
  "privacyGroup": "データの取り扱い",
  "aiConsent": "AIへの送信",
  "aiConsentOn": "AI機能を使うときだけ送信します",
  "aiConsentOff": "送信の前に確認します",
  "aboutGroup": "このアプリについて",
  "licences": "ライセンス",
  "libraries": "オープンソースソフトウェアとフォント",
  "licencesNote": "ライセンスは原文のまま掲載しています。",
  "catalogCredit": "成分名は、CosIng（欧州委員会、CC BY 4.0）と韓国食品医薬品安全処の公開データで照合しています。",
  "resetGroup": "リセット",
  "version": "Najimi {{version}}"
 },
 "figures": {
  "products": "アイテム",
  "reviews": "レビュー",
  "rules": "登録成分",
  "photos": "写真"
 },
 "backup": {
  "export": "バックアップを書き出す",
  "exporting": "バックアップを作成しています…",
  "exportFailed": "書き出せませんでした。端末の空き容量を確認して、もう一度お試しください。",
  "lastExport": "前回の書き出し：{{date}}",
  "neverExported": "まだ書き出していません",
  "import": "バックアップを読み込む",
  "introTitle": "記録を復元する",
  "introMessage": "Najimiから書き出したファイルを選んでください。置き換える前に内容を確認できます。",
  "chooseFile": "ファイルを選ぶ",
  "reading": "ファイルを確認しています…",
  "importing": "記録を読み込んでいます…",
  "importFailed": "読み込めませんでした。ファイルと端末の空き容量をご確認ください。データは変更されていません。",
  "inFile": "バックアップの内容",
  "onPhone": "この端末のデータ",
  "unreadableData": "読み込めなかった記録も完全に削除されます。",
  "replaceWarning": "この端末のアイテム、レビュー、成分リスト、写真、設定は、すべてバックアップの内容に置き換わります。統合はされません。",
  "replace": "このバックアップで置き換える",
  "imported": "バックアップを読み込みました"
 },
 "recordField": {
  "name": "名前",
  "brand": "ブランド",
  "category": "カテゴリー",
  "ingredientsRaw": "成分",
  "photoUri": "写真",
  "photos": "写真",
  "reminderDate": "使い切り予定日",
  "periods": "ステータス履歴",
  "status": "ステータス",
  "startDate": "開始日",
  "endDate": "終了日",
  "reviews": "レビュー",
  "date": "レビューの日付",
  "redness": "赤みの評価",
  "tightness": "つっぱりの評価",
  "oiliness": "ベタつきの評価",
  "pores": "毛穴の評価",
  "breakouts": "ニキビの評価",
  "scent": "香りの評価",
  "scentPreference": "香りの好み",
  "memo": "メモ",
  "kind": "リスト",
  "aliases": "別名",
  "note": "メモ",
  "reminderTime": "通知する時刻"
 },
 "deleteAll": {
  "title": "すべてのデータを削除",
  "warning": "この端末のアイテム、レビュー、成分リスト、写真、リマインダー、分析結果、設定をすべて削除します。この操作は取り消せません。",
  "word": "削除",
  "prompt": "確認のため「{{word}}」と入力してください",
  "confirm": "すべて削除する",
  "subscription": "サブスクリプションは解約されません。解約は「サブスクリプションを管理」から行ってください。",
  "failed": "削除できませんでした。データは変更されていません。",
  "done": "すべてのデータを削除しました"
 },
 "storageError": {
  "loading": "記録を開いています…",
  "unreadable": {
   "title": "記録を開けませんでした",
   "message": "データは削除されていません。もう一度試すか、端末を再起動してください。"
  },
  "newerVersion": {
   "title": "アップデートが必要です",
   "message": "記録は新しいバージョンで保存されています。アプリを更新すると開けます。"
  }
 }
};
