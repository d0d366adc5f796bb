export const settings = {
 "settings": {
  "subtitle": "Your records live on this phone",
  "planGroup": "Plan",
  "upgrade": "Get Najimi Premium",
  "freePlan": "Free plan · up to {{limit}} products",
  "active": "Active",
  "paidUntil": "Paid until {{date}}",
  "manageSubscription": "Manage subscription",
  "notifications": "Notifications",
  "permission": {
   "unknown": "Unknown",
   "granted": "Allowed",
   "askable": "Not set up",
   "denied": "Off"
  },
  "reminderTime": "Reminder time",
  "hour": "Hour",
  "minute": "Minute",
  "remindAt": "Remind me at {{time}}",
  "displayGroup": "Display",
  "appearance": "Appearance",
  "appearanceName": {
   "system": "Match phone",
   "light": "Light",
   "dark": "Dark"
  },
  "language": "Language",
  "languageName": {
   "system": "Match phone",
   "en": "English",
   "ja": "日本語"
  },
  "backupGroup": "Backup",
  "privacyGroup": "Your data",
  "aiConsent": "Share with AI",
  "aiConsentOn": "Only when you use an AI feature",
  "aiConsentOff": "You'll be asked before anything is sent",
  "aboutGroup": "About",
  "licences": "Licences",
  "libraries": "Open-source software and fonts",
  "licencesNote": "Each licence is shown in its original language.",
  "catalogCredit": "Ingredient names were checked against CosIng (European Commission, CC BY 4.0) and open data from the Korean Ministry of Food and Drug Safety.",
  "resetGroup": "Start over",
  "version": "Najimi {{version}}"
 },
 "figures": {
  "products": "Products",
  "reviews": "Reviews",
  "rules": "Ingredients",
  "photos": "Photos"
 },
 "backup": {
  "export": "Export backup",
  "exporting": "Preparing your backup…",
  "exportFailed": "Couldn't export. Check that your phone has free space, then try again.",
  "lastExport": "Last export: {{date}}",
  "neverExported": "Not exported yet",
  "import": "Import backup",
  "introTitle": "Bring your records back",
  "introMessage": "Choose a file exported from Najimi. You will see what it holds before anything changes.",
  "chooseFile": "Choose a file",
  "reading": "Checking the file…",
  "importing": "Importing your records…",
  "importFailed": "Couldn't import. Check that the file opens and your phone has free space. Nothing was changed.",
  "inFile": "In this backup",
  "onPhone": "On this phone now",
  "unreadableData": "Records that couldn't be read will be removed for good.",
  "replaceWarning": "The backup replaces all products, reviews, ingredient lists, photos and settings on this phone. The two are not merged.",
  "replace": "Replace with this backup",
  "imported": "Backup imported"
 },
 "recordField": {
  "name": "name",
  "brand": "brand",
  "category": "category",
  "ingredientsRaw": "ingredients",
  "photoUri": "photo",
  "photos": "photo",
  "reminderDate": "use-up date",
  "periods": "status history",
  "status": "status",
  "startDate": "start date",
  "endDate": "end date",
  "reviews": "reviews",
  "date": "review date",
  "redness": "redness level",
  "tightness": "tightness level",
  "oiliness": "oiliness level",
  "pores": "pores level",
  "breakouts": "breakouts level",
  "scent": "scent level",
  "scentPreference": "scent preference",
  "memo": "memo",
  "kind": "list",
  "aliases": "other spellings",
  "note": "note",
  "reminderTime": "reminder time"
 },
 "deleteAll": {
  "title": "Delete all data",
  "warning": "This removes every product, review, ingredient list, photo, reminder, analysis and setting from this phone. It cannot be undone.",
  "word": "DELETE",
  "prompt": "Type {{word}} to confirm",
  "confirm": "Delete everything",
  "subscription": "This does not cancel a subscription. Use Manage subscription for that.",
  "failed": "Couldn't delete. Your data is unchanged.",
  "done": "All data deleted"
 },
 "storageError": {
  "loading": "Opening your records…",
  "unreadable": {
   "title": "Couldn't open your records",
   "message": "Nothing has been deleted. Try again, or restart your phone."
  },
  "newerVersion": {
   "title": "Najimi needs an update",
   "message": "Your records were saved by a newer version. Update the app to open them."
  }
 }
};
