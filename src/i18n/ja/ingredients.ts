export const ingredients = {
 "label": {
  "title": "成分",
  "placeholder": "全成分表示を貼り付けるか、1行に1つずつ入力",
  "scanHint": "パッケージが手元にあれば、端末の文字読み取り（テキストをスキャン、レンズ）でも入力できます。",
  "paste": "貼り付け",
  "pasteReplace": "今の内容と置き換える",
  "pasteAppend": "末尾に追加する",
  "clipboardEmpty": "貼り付ける内容がありません。先に成分表示をコピーしてください。",
  "disclaimer": "ご自身の記録・参考用です。実際の成分は必ずパッケージでご確認ください。",
  "empty": "成分は未入力です",
  "emptyWatchList": "注意リストが空のため、まだチェックされていません。",
  "entryCount_other": "{{count, number}}成分",
  "watchCount": "注意 {{count}}",
  "possibleCount_other": "該当の可能性 {{count}}",
  "goodCount": "合う {{count}}",
  "watchHeadline_other": "注意したい成分が{{count}}件",
  "unclearHeadline": "確認したい点があります",
  "noWatchMatch": "{{count, number}}成分中、注意リストとの一致なし",
  "possibleSection": "該当する可能性のある成分",
  "goodSection": "肌に合う成分",
  "listedAs": "表記は「{{name}}」",
  "position_ordinal_other": "{{entryCount}}成分中{{count}}番目",
  "fragranceTag": "香料の内訳なし",
  "fragranceNotice": "香料の内訳は表示されていません。「{{entry}}」に{{rules}}が含まれている可能性があります。",
  "matchKind": {
   "watch": "注意したい成分",
   "possible": "該当の可能性あり",
   "good": "肌に合う成分"
  }
 },
 "labelCheck": {
  "title": "成分表示をチェック",
  "subtitle": "買う前に貼り付けて確認",
  "emptyTitle": "買う前にチェック",
  "emptyMessage": "成分表示を貼り付けると、登録した成分が入っているかすぐにわかります。保存はされません。",
  "allIngredients": "全成分",
  "save": "「欲しい」に保存"
 },
 "ingredient": {
  "notInCatalog": "Najimiの成分辞書にはありません",
  "otherNames": "別の表記",
  "groups": "グループ",
  "otherProducts": "この成分を含むほかのアイテム",
  "matchedBy": {
   "watch": "注意リストの「{{name}}」に該当します。",
   "possible": "注意リストの「{{name}}」の可能性があります。パッケージの表記をご確認ください。",
   "good": "合うリストの「{{name}}」に該当します。"
  }
 },
 "rule": {
  "subtitle": "保存したアイテムを自動でチェック",
  "list": "リスト",
  "kind": {
   "watch": "注意",
   "good": "合う"
  },
  "add": "成分を登録する",
  "addTo": "「{{list}}」に追加",
  "added": "{{name}}を「{{list}}」に追加しました",
  "moveTo": "「{{list}}」に移動",
  "moveTitle": "リストを移動しますか？",
  "duplicate": "すでに「{{name}}」として{{list}}リストに登録されています。",
  "newTitle": "成分を追加",
  "editTitle": "成分を編集",
  "delete": "成分を削除",
  "deleteNamed": "{{name}}を削除",
  "name": "成分名またはグループ名",
  "namePlaceholder": "香料、Ethanol、파라벤など",
  "nameRequired": "成分名を入力してください。",
  "nameTooLong": "名前は1つにつき{{limit}}文字までです。",
  "aliases": "別名（任意）",
  "aliasesPlaceholder": "1行に1つ、または読点で区切って入力",
  "tooManyAliases": "別名は{{limit}}件までです。",
  "aliasList": "登録した別名：{{names}}",
  "note": "メモ（任意）",
  "notePlaceholder": "登録した理由など",
  "alsoMatches": "次の表記も検出します：{{names}}",
  "matchesMembers": "このグループの成分をすべて検出します：{{names}}",
  "spellingOnly": "この表記と、追加した別名だけを検出します。",
  "groupSize": "{{count}}成分のグループ",
  "unclearCount": "要確認 {{count, number}}",
  "containedIn": "含まれているアイテム",
  "notContained": "入力済みの成分には見つかりませんでした。",
  "unclearIn": "要確認（似た表記、または香料の内訳なし）",
  "commonGroups": "よく登録されるグループ",
  "empty": {
   "watch": {
    "title": "注意したい成分はありますか？",
    "message": "避けたい成分を登録すると、アイテムの保存時に自動でお知らせします。"
   },
   "good": {
    "title": "肌に合う成分はありますか？",
    "message": "好きな成分を登録すると、アイテムの保存時に緑色でお知らせします。"
   }
  }
 },
 "role": {
  "antioxidant": "酸化防止剤",
  "chelatingAgent": "キレート剤",
  "cleansingAgent": "洗浄成分",
  "colorant": "着色剤",
  "emollient": "エモリエント成分",
  "emulsifier": "乳化剤",
  "exfoliant": "角質ケア成分",
  "filmFormer": "皮膜形成剤",
  "fragrance": "香り成分",
  "hairConditioner": "ヘアコンディショニング成分",
  "humectant": "保湿成分",
  "phAdjuster": "pH調整剤",
  "plantExtract": "植物エキス",
  "powder": "粉体",
  "preservative": "防腐剤",
  "propellant": "噴射剤",
  "skinConditioner": "整肌成分",
  "solvent": "溶剤",
  "thickener": "増粘剤",
  "uvFilter": "紫外線防御成分",
  "other": "その他の成分"
 }
};
