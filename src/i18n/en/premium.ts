export const premium = {
 "paywall": {
  "title": "Najimi Premium",
  "reason": {
   "none": "More room and more help for your records.",
   "products": "You have used all {{limit}} free spots.",
   "photos": "Photos are part of Premium.",
   "aiSearch": "AI search is part of Premium.",
   "skinTendency": "Skin Tendency is part of Premium."
  },
  "feature": {
   "products": {
    "title": "Unlimited products",
    "description": "Keep your whole shelf, past and present"
   },
   "photos": {
    "title": "Photos",
    "description": "Recognise each product at a glance"
   },
   "aiSearch": {
    "title": "AI search",
    "description": "Draft the ingredients from a name"
   },
   "skinTendency": {
    "title": "Skin Tendency",
    "description": "A summary of your own records"
   }
  },
  "plans": "Plans",
  "plan": {
   "year": {
    "name": "Yearly",
    "renewal": "Renews every year",
    "terms": "{{price}} a year, renewing until you cancel"
   },
   "month": {
    "name": "Monthly",
    "renewal": "Renews every month",
    "terms": "{{price}} a month, renewing until you cancel"
   }
  },
  "loadingPlans": "Loading plans…",
  "plansFailed": "Couldn't load the plans. The store is unavailable, or you may be offline.",
  "purchase": "Purchase",
  "restore": "Restore",
  "purchaseFailed": "The purchase didn't go through. You are still on the free plan.",
  "restoreFailed": "Couldn't reach the store to restore. Try again later.",
  "nothingToRestore": "No active subscription was found for this store account.",
  "successTitle": "Premium is yours",
  "successMessage": "Unlimited products, photos, AI search and Skin Tendency are unlocked.",
  "continue": "Continue"
 },
 "ai": {
  "search": "AI search",
  "searching": "Searching…",
  "needsConnection": "needs connection",
  "unavailable": "AI is unavailable in this version",
  "searchFailed": "Couldn't fill automatically; enter manually.",
  "replaceTitle": "Replace your ingredients?",
  "replaceMessage": "The AI draft will take the place of the list you entered.",
  "replace": "Use the draft",
  "keep": "Keep mine",
  "draftTag": "Unchecked AI list",
  "draftNotice": "AI draft, not checked against the pack. It may be wrong, and is for reference only, not medical advice.",
  "confirmDraft": "I checked it against the pack"
 },
 "consent": {
  "title": "Before you use AI",
  "message": "These details go through our server to a third-party AI provider, only when you ask.",
  "searchData": "The product name and brand",
  "analysisData": "Each reviewed product's category, average levels, days used and ingredient names, and the app's language",
  "privateTitle": "Never sent",
  "privateData": "Your memos, photos, dates, and Watch and Good lists",
  "revokeHint": "You can turn this off in Settings at any time.",
  "agree": "Agree and continue",
  "decline": "Not now"
 },
 "tendency": {
  "title": "Skin Tendency",
  "subtitle": "AI summary",
  "disclaimer": "The AI summary is for reference, not medical advice.",
  "radarHint": "0 none · 3 strong",
  "resultTitle": "Your summary",
  "emptyTitle": "See the bigger picture",
  "emptyMessage": "AI reads the levels and ingredients in your reviews and sums up how your skin tends to respond.",
  "analyse": "Analyse",
  "analysing": "Reading your records. This can take up to 45 seconds.",
  "needsReviews": "needs {{count}} reviews",
  "failed": "Couldn't finish the analysis. Please try again.",
  "busy": "The AI service is busy. Please try again later."
 }
};
