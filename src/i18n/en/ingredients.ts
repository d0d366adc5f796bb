export const ingredients = {
 "label": {
  "title": "Ingredients",
  "placeholder": "Paste the label as printed, or type one per line",
  "scanHint": "Holding the pack? Use your phone's text scanning (Scan Text or Lens) to fill this in.",
  "paste": "Paste",
  "pasteReplace": "Replace the list",
  "pasteAppend": "Add to the end",
  "clipboardEmpty": "Nothing to paste. Copy the ingredient list first.",
  "disclaimer": "For your own reference. Always confirm the ingredients on the packaging.",
  "empty": "No ingredients entered",
  "emptyWatchList": "Your watch list is empty, so nothing is flagged yet.",
  "entryCount_one": "{{count}} ingredient",
  "entryCount_other": "{{count, number}} ingredients",
  "watchCount": "{{count}} to watch",
  "possibleCount_one": "{{count}} possible match",
  "possibleCount_other": "{{count}} possible matches",
  "goodCount": "{{count}} good",
  "watchHeadline_one": "{{count}} ingredient to watch",
  "watchHeadline_other": "{{count}} ingredients to watch",
  "unclearHeadline": "Worth a closer look",
  "noWatchMatch": "None of your watch ingredients among {{count, number}}",
  "possibleSection": "Possible matches",
  "goodSection": "Suits you",
  "listedAs": "Listed as “{{name}}”",
  "position_ordinal_one": "{{count}}st of {{entryCount}}",
  "position_ordinal_two": "{{count}}nd of {{entryCount}}",
  "position_ordinal_few": "{{count}}rd of {{entryCount}}",
  "position_ordinal_other": "{{count}}th of {{entryCount}}",
  "fragranceTag": "Fragrance not itemised",
  "fragranceNotice": "The fragrance is not itemised. The label says only “{{entry}}”, which could include {{rules}}.",
  "matchKind": {
   "watch": "to watch",
   "possible": "possible match",
   "good": "suits you"
  }
 },
 "labelCheck": {
  "title": "Check a label",
  "subtitle": "Paste a list before you buy",
  "emptyTitle": "See before you buy",
  "emptyMessage": "Paste an ingredient list to see what it holds from your lists. Nothing is saved.",
  "allIngredients": "All ingredients",
  "save": "Save as Wanted"
 },
 "ingredient": {
  "notInCatalog": "Not in Najimi's ingredient dictionary",
  "otherNames": "Also called",
  "groups": "Groups",
  "otherProducts": "Your other products with it",
  "matchedBy": {
   "watch": "On your Watch list as {{name}}.",
   "possible": "This may be {{name}} from your Watch list. Check the spelling on the pack.",
   "good": "On your Good list as {{name}}."
  }
 },
 "rule": {
  "subtitle": "Flagged on every product you save",
  "list": "List",
  "kind": {
   "watch": "Watch",
   "good": "Good"
  },
  "add": "Add an ingredient",
  "addTo": "Add to {{list}}",
  "added": "Added {{name}} to {{list}}",
  "moveTo": "Move to {{list}}",
  "moveTitle": "Move it to this list?",
  "duplicate": "This is already on your {{list}} list as “{{name}}”.",
  "newTitle": "New ingredient",
  "editTitle": "Edit ingredient",
  "delete": "Delete ingredient",
  "deleteNamed": "Delete {{name}}",
  "name": "Ingredient or group",
  "namePlaceholder": "Fragrance, エタノール, 파라벤…",
  "nameRequired": "Enter a name.",
  "nameTooLong": "A name can have at most {{limit}} characters.",
  "aliases": "Other spellings (optional)",
  "aliasesPlaceholder": "One per line, or separated by commas",
  "tooManyAliases": "Add at most {{limit}} other spellings.",
  "aliasList": "Your other spellings: {{names}}",
  "note": "Note (optional)",
  "notePlaceholder": "Why it is on your list",
  "alsoMatches": "Also finds: {{names}}",
  "matchesMembers": "Finds every member of this group: {{names}}",
  "spellingOnly": "Only this spelling will be found, along with any others you add.",
  "groupSize": "Group of {{count}}",
  "unclearCount": "{{count, number}} unclear",
  "containedIn": "Products that contain it",
  "notContained": "Not found in the ingredients you have entered.",
  "unclearIn": "Unclear: a similar spelling, or a fragrance that is not itemised",
  "commonGroups": "Groups people often watch",
  "empty": {
   "watch": {
    "title": "What should we watch?",
    "message": "Add ingredients you avoid. Matches are flagged when you save a product."
   },
   "good": {
    "title": "What suits your skin?",
    "message": "Add ingredients you like. Matches are flagged in green when you save a product."
   }
  }
 },
 "role": {
  "antioxidant": "Antioxidant",
  "chelatingAgent": "Chelating agent",
  "cleansingAgent": "Cleansing agent",
  "colorant": "Colourant",
  "emollient": "Emollient",
  "emulsifier": "Emulsifier",
  "exfoliant": "Exfoliant",
  "filmFormer": "Film former",
  "fragrance": "Fragrance ingredient",
  "hairConditioner": "Hair conditioner",
  "humectant": "Humectant",
  "phAdjuster": "pH adjuster",
  "plantExtract": "Plant extract",
  "powder": "Powder",
  "preservative": "Preservative",
  "propellant": "Propellant",
  "skinConditioner": "Skin conditioner",
  "solvent": "Solvent",
  "thickener": "Thickener",
  "uvFilter": "UV filter",
  "other": "Other role"
 }
};
