export const insights = {
 "calendar": {
  "usedCount_one": "{{count}} product used this month",
  "usedCount_other": "{{count, number}} products used this month",
  "backToToday": "Back to today",
  "emptyTitle": "Your timeline starts here",
  "emptyMessage": "Set a product to In use to see it here.",
  "emptyMonthTitle": "A quiet month",
  "emptyMonthMessage": "No use is recorded for {{month}}.",
  "showMonth": "Show {{month}}",
  "day": "Day {{day}}",
  "review": "Review",
  "reaction": "Reaction",
  "reviewOnDay": "review on day {{day}}",
  "reactionOnDay": "reaction on day {{day}}",
  "openDay": "View day",
  "sameDay": "that day",
  "daysEarlier_one": "{{count}} day earlier",
  "daysEarlier_other": "{{count}} days earlier",
  "change": {
   "started": "Started {{when}}",
   "stopped": "Stopped {{when}}",
   "usedUp": "Used up {{when}}"
  },
  "changes": "Changes",
  "changesTitle": "Started or stopped in the {{dayCount}} days before",
  "inUseTitle": "In use that day",
  "noReviews": "No reviews on this day",
  "noChanges": "Nothing recently started or stopped",
  "noUse": "Nothing was in use",
  "note": "Timing alone does not show what caused a reaction."
 },
 "compatibility": {
  "emptyTitle": "Find what suits you",
  "emptyMessage": "Write a review to see compatibility.",
  "select": "Select {{name}}",
  "selectMore_one": "Select {{count}} more to compare",
  "selectMore_other": "Select {{count}} products to compare"
 },
 "compare": {
  "title": "Compare",
  "averageScore": "Average score",
  "useDays_one": "{{count}} day used",
  "useDays_other": "{{count, number}} days used",
  "averageLevels": "Average levels",
  "levelHint": "Shorter is calmer",
  "levelSummary": "{{label}}: {{first}} and {{second}}",
  "shared": "In both",
  "exclusive": "Only in this one",
  "noIngredients": "No ingredients entered for {{name}}. Add them to compare the labels."
 },
 "patterns": {
  "title": "Patterns",
  "subtitle": "What reactions share",
  "loading": "Reading your labels…",
  "source_one": "From {{count}} reviewed product. Worked out on this phone.",
  "source_other": "From {{count, number}} reviewed products. Worked out on this phone.",
  "together": "Always together in your products",
  "watching": "Watching",
  "count": {
   "reacted": "In {{productCount}} of {{totalCount}} you reacted to",
   "tolerated": "In {{productCount}} of {{totalCount}} that suited you"
  },
  "reacted": "You reacted to",
  "tolerated": "Suited you",
  "chance": "Chance can explain a pattern, especially with few products. For reference, not medical advice.",
  "method": "A reaction is noticeable or strong redness, tightness or breakouts. A product suits you after {{dayCount}} days of use and a review without one. Products with no ingredients or an unchecked AI list are left out.",
  "emptyTitle": "Nothing stands out yet",
  "nextStep": {
   "tolerated": "Review the products that agree with you too, and enter their ingredients. They rule ingredients out.",
   "reacted": "If a product has bothered your skin, even long ago, add it with its ingredients and a review.",
   "continue": "No ingredient is clearly more common in what you reacted to. Keep reviewing as you try new products."
  }
 }
};
