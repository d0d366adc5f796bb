export const common = {
 "common": {
  "add": "Add",
  "back": "Back",
  "cancel": "Cancel",
  "close": "Close",
  "delete": "Delete",
  "deleted": "Deleted {{name}}",
  "dismiss": "Dismiss",
  "none": "None",
  "off": "Off",
  "on": "On",
  "openSettings": "Open settings",
  "retry": "Retry",
  "save": "Save",
  "separator": ", ",
  "showAll": "Show all",
  "showMore": "{{count, number}} more",
  "undo": "Undo"
 },
 "tab": {
  "Collection": "Collection",
  "Calendar": "Calendar",
  "Compatibility": "Compatibility",
  "Ingredients": "Ingredients",
  "Settings": "Settings"
 },
 "count": {
  "dayUnit_one": "day",
  "dayUnit_other": "days",
  "days_one": "{{count}} day",
  "days_other": "{{count, number}} days",
  "products_one": "{{count}} product",
  "products_other": "{{count, number}} products",
  "reviews_one": "{{count}} review",
  "reviews_other": "{{count, number}} reviews"
 },
 "date": {
  "pattern": {
   "short": "d MMM",
   "medium": "d MMM yyyy",
   "long": "d MMMM yyyy",
   "weekday": "EEE",
   "weekdayShort": "EEE d MMM",
   "month": "MMM",
   "year": "yyyy",
   "monthYear": "MMMM yyyy",
   "shortMonthYear": "MMM yyyy"
  },
  "today": "Today",
  "todayWithDate": "Today, {{date}}",
  "range": "{{start}} – {{end}}",
  "notSet": "Not set",
  "clear": "No date",
  "chooseMonth": "Go to month",
  "previousDay": "Previous day",
  "nextDay": "Next day",
  "previousMonth": "Previous month",
  "nextMonth": "Next month",
  "previousYear": "Previous year",
  "nextYear": "Next year"
 },
 "form": {
  "counter": "{{length, number}} / {{limit, number}}",
  "tooLong": "Use at most {{limit, number}} characters.",
  "discardTitle": "Discard your changes?",
  "discardMessage": "What you entered here has not been saved.",
  "discard": "Discard",
  "keepEditing": "Keep editing"
 },
 "missing": {
  "title": "No longer here",
  "message": "This has been deleted from your records.",
  "action": "Go back"
 },
 "crash": {
  "title": "Something went wrong",
  "message": "Your saved records are still on this phone."
 },
 "error": {
  "saveFailed": "Couldn't save. Check that your phone has free space, then try again.",
  "linkFailed": "Couldn't open that. You can find it in your phone's settings.",
  "productLimit": "The free plan holds up to {{productLimit}} products.",
  "premiumRequired": "Adding a photo needs Premium. Remove the new photo to save.",
  "ruleLimit": "Your lists can hold {{ruleLimit}} ingredients. Delete one to add another.",
  "valueTooLarge": "This has reached its size limit of 1.8 MB. Shorten or delete some older entries.",
  "notABackup": "This file isn't a Najimi backup. Nothing was changed.",
  "backupTruncated": "This backup is cut short. Copy or download it again. Nothing was changed.",
  "backupDamaged": "Part of this backup is damaged. Try another copy. Nothing was changed.",
  "backupNewerVersion": "This backup is from a newer Najimi. Update the app first. Nothing was changed.",
  "backupInvalidRecord": "This backup has an entry that isn't valid. Nothing was changed.",
  "backupTooLarge": "A backup can be at most 2 GB, with at most 64 MB of it besides photos.",
  "located": "{{message}} Found in: {{location}}"
 }
};
