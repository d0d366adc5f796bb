export const documents = {
  document: {
    privacy: {
      title: 'Privacy',
      sections: {
        records: {
          heading: 'Your records stay with you',
          body: 'Najimi has no accounts, advertising or analytics, and the developer collects no data about you. Products, reviews, ingredient lists and photos are kept on this phone.',
        },
        ai: {
          heading: 'When you use AI',
          body: "With your consent, AI search sends a product's name and brand. Skin Tendency sends each reviewed product's category, average levels, days used and ingredient names, and the app's language. Our server passes these to a third-party AI provider and keeps no copy. Memos, photos and dates are never sent.",
        },
        backups: {
          heading: 'Backups',
          body: "Your phone's own backup, under your Apple or Google account, may include your records. On Android it leaves out photos. A file you export holds your records and photos without a password, so keep it somewhere private.",
        },
        control: {
          heading: 'You are in control',
          body: 'In Settings you can withdraw AI consent, export everything or delete everything. Payments are handled by the app store, and Najimi never sees your payment details.',
        },
      },
    },
    terms: {
      title: 'Terms',
      sections: {
        use: {
          heading: 'Using Najimi',
          body: 'Najimi is a personal record-keeping app, provided as it is. Your records belong to you. They are stored only on your phone and we cannot recover them, so export a backup from time to time.',
        },
        subscription: {
          heading: 'Subscription',
          body: 'Premium is charged to your app store account at the price shown. It renews automatically unless you cancel in the store at least 24 hours before the period ends. Refunds follow the rules of the store.',
        },
        lapse: {
          heading: 'If Premium ends',
          body: 'You can still view, edit, export and delete everything you recorded. Adding products beyond the free limit, adding photos and using AI need Premium again.',
        },
        ai: {
          heading: 'AI features',
          body: 'AI features need a connection and may be limited or unavailable at times. Their results can be wrong.',
        },
      },
    },
    disclaimers: {
      title: 'Disclaimers',
      sections: {
        packaging: {
          heading: 'The pack has the last word',
          body: 'Ingredient lists in Najimi are for your own records and reference. Formulas change and differ by country, so always confirm the ingredients on the packaging.',
        },
        matching: {
          heading: 'No warning is no guarantee',
          body: 'Najimi compares names with your lists. It can miss a spelling, and its ingredient dictionary was compiled by an AI model and is not complete. It does not rate ingredients or products.',
        },
        medical: {
          heading: 'Not medical advice',
          body: 'Scores, patterns and AI results are for reference only and make no medical claim. If a reaction is strong or lasts, stop using the product and see a doctor.',
        },
      },
    },
  },
};
