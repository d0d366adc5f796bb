export const products = {
 "category": {
  "cleanser": "Cleanser",
  "toner": "Toner",
  "serum": "Serum",
  "moisturiser": "Moisturiser",
  "sunscreen": "Sunscreen",
  "base": "Base",
  "lip": "Lip",
  "eye": "Eye",
  "other": "Other"
 },
 "status": {
  "all": "All",
  "in_use": "In use",
  "stopped": "Stopped",
  "wanted": "Wanted",
  "used_up": "Used up"
 },
 "statusDescription": {
  "in_use": "Each day counts as a day used",
  "stopped": "Paused or put aside",
  "wanted": "On your wish list",
  "used_up": "Finished. Clears the reminder"
 },
 "collection": {
  "noAccount": "No account needed",
  "inUseCount": "{{count, number}} in use",
  "limitedCount": "{{productCount}} of {{limit}} products",
  "add": "Add product",
  "addFirst": "Add your first product",
  "choose": "Choose a product",
  "setUpWatchList": "Set up your watch list",
  "emptyTitle": "Start your shelf",
  "emptyMessage": "Add something you use every day. Najimi counts the days and checks the label for you.",
  "filter": "Filter by status",
  "search": "Search",
  "closeSearch": "Close search",
  "searchPlaceholder": "Name, brand or ingredient",
  "sort": "Sort by",
  "order": {
   "recent": "Recently added",
   "name": "Name",
   "useDays": "Days used",
   "reminderDate": "Use-up date"
  },
  "showAll": "Show all products",
  "noResults": {
   "search": {
    "title": "No matches",
    "message": "Try another name, brand or ingredient."
   },
   "in_use": {
    "title": "Nothing in use",
    "message": "Set a product to In use and its days start counting."
   },
   "stopped": {
    "title": "Nothing stopped",
    "message": "Products you pause or put aside wait here."
   },
   "wanted": {
    "title": "No wishes yet",
    "message": "Save a product as Wanted to check it before you buy."
   },
   "used_up": {
    "title": "Nothing used up yet",
    "message": "Finished products stay here with their reviews."
   }
  },
  "unreadable_one": "{{count}} product couldn't be read. It stays on this phone, but is not shown or exported.",
  "unreadable_other": "{{count}} products couldn't be read. They stay on this phone, but are not shown or exported."
 },
 "product": {
  "newTitle": "New product",
  "editTitle": "Edit product",
  "name": "Name",
  "nameRequired": "Enter a name.",
  "brand": "Brand",
  "category": "Category",
  "status": "Status",
  "startDate": {
   "in_use": "Started",
   "stopped": "Stopped on",
   "wanted": "Wanted since",
   "used_up": "Used up on"
  },
  "useStartDate": "First used (optional)",
  "useStartTooLate": "Use can't begin after it ended.",
  "saved": "{{name}} is saved.",
  "view": "View product",
  "useDays": "Days used",
  "spanDays": "Total span",
  "changeStatus": "Change status",
  "statusChanged": "{{status}} from today",
  "changeDate": "Change date",
  "delete": "Delete product",
  "deleteTitle": "Delete {{name}}?",
  "deleteMessage": "Its reviews, history, photo and reminder go with it. This cannot be undone."
 },
 "photo": {
  "title": "Product photo",
  "add": "Add photo",
  "change": "Change photo",
  "view": "View full size",
  "camera": "Take a photo",
  "library": "Choose from library",
  "remove": "Remove photo",
  "shutter": "Shutter",
  "failed": "Couldn't use that photo. Try another, or check Najimi's photo access in your phone's settings.",
  "cameraFailed": "The camera didn't respond. Try again, or choose from your library.",
  "deniedTitle": "The camera is off",
  "deniedMessage": "Allow camera access in settings to photograph a product. Photos stay on this phone."
 },
 "history": {
  "title": "Status history",
  "edit": "Edit history",
  "ongoing": "now",
  "period": "Period {{number}}",
  "currentPeriod": "Current period",
  "startDate": "From",
  "endDate": "To",
  "addEarlier": "Add an earlier period",
  "addLater": "Add a later period",
  "remove": "Remove",
  "linked": "These dates move together",
  "separate": "Separate",
  "invalid": "Fix the marked dates to save.",
  "error": {
   "overlap": "This overlaps the period before.",
   "endBeforeStart": "The end can't be before the start.",
   "futureDate": "This date can't be in the future."
  }
 },
 "reminder": {
  "date": "Use up by",
  "upcoming": "Use by {{date}}",
  "dueToday": "due today",
  "overdue_one": "overdue {{count}} day",
  "overdue_other": "overdue {{count, number}} days",
  "afterOpening": "After opening",
  "shortcut": "{{monthCount}}M",
  "shortcutLabel": "{{monthCount}} months after opening",
  "channelName": "Use-up reminders",
  "notificationBody": "Today is the use-up date you set.",
  "notificationsOff": "Notifications are off. The date is saved, but you won't get a reminder.",
  "allowNotifications": "Allow notifications",
  "removeTitle": "Remove the reminder too?",
  "removeMessage": "You've stopped this product, and it still has a use-up date.",
  "remove": "Remove reminder",
  "keep": "Keep it"
 },
 "aspect": {
  "redness": "Redness",
  "tightness": "Tightness",
  "oiliness": "Oiliness",
  "pores": "Pores",
  "breakouts": "Breakouts",
  "scent": "Scent"
 },
 "level": {
  "none": "None",
  "slight": "Slight",
  "noticeable": "Noticeable",
  "strong": "Strong"
 },
 "reaction": {
  "redness": {
   "noticeable": "Noticeable redness",
   "strong": "Strong redness"
  },
  "tightness": {
   "noticeable": "Noticeable tightness",
   "strong": "Strong tightness"
  },
  "breakouts": {
   "noticeable": "Noticeable breakouts",
   "strong": "Strong breakouts"
  },
  "dated": "{{symptom}} on {{date}}"
 },
 "scentPreference": {
  "liked": "Liked",
  "neutral": "Neutral",
  "disliked": "Disliked"
 },
 "scentSummary": {
  "liked": "Scent liked",
  "neutral": "Scent neutral",
  "disliked": "Scent disliked"
 },
 "review": {
  "newTitle": "How did it feel?",
  "editTitle": "Edit review",
  "listTitle": "Reviews",
  "add": "Add review",
  "empty": "No reviews yet. Add one after a few days of use.",
  "countSince": "{{count, number}} since {{date}}",
  "showAll": "Show all {{count, number}} reviews",
  "score": "Score {{score}}",
  "noScore": "No score yet",
  "trendSummary": "Scores from oldest to newest: {{scores}}",
  "date": "Review date",
  "lastUseDate": "Last day of use: {{date}}",
  "oilinessLabel": "Oiliness / stickiness",
  "scentPreference": "How you liked the scent",
  "memo": "Memo",
  "memoPlaceholder": "Anything to remember: weather, amount, what you used it with",
  "delete": "Delete review",
  "deleteTitle": "Delete this review?",
  "deleteMessage": "Its levels and memo will be gone. This cannot be undone."
 }
};
