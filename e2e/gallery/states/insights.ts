import {
  openSkinTendency,
  requestAnalysis,
  selectTwoProducts,
  type ScreenState,
} from '../../support/mainScreens';

export const INSIGHT_STATES: Record<string, ScreenState> = {
  'calendar-empty': { scenario: 'empty', open: (app) => app.openTab('Calendar') },
  'calendar-empty-month': { open: (app) => app.tapEach('Calendar', 'Next month') },
  'calendar-earlier-month': { open: (app) => app.tapEach('Calendar', 'Previous month') },
  'calendar-month-picker': { open: (app) => app.tapEach('Calendar', 'January 2027') },
  'calendar-stopped-today': {
    open: (app) => app.tapEach(/Vita C/, 'Change status', 'Stopped', 'Back', 'Calendar'),
  },
  'calendar-day': { open: (app) => app.tapEach('Calendar', 'Day 10', /View day/) },
  'compatibility-empty': { scenario: 'empty', open: (app) => app.openTab('Compatibility') },
  'compatibility-reactions': {
    async open(app) {
      await app.openTab('Compatibility');
      await app.tap(/Clear Mint/, 'checkbox');
    },
  },
  'compare-ingredients': {
    async open(app) {
      await selectTwoProducts(app);
      await app.tap('Compare');
      await app.getText(/Always confirm/).scrollIntoViewIfNeeded();
    },
  },
  'compare-no-ingredients': {
    scenario: 'limit',
    async open(app) {
      await app.tapEach(/Hand Balm/, 'Add review', 'Save');
      await app.getControl('Add review').waitFor();
      await app.tapEach('Back', 'Compatibility', 'Select Hand Balm', /Select Ceramide/, 'Compare');
    },
  },
  'compare-deleted-product': {
    async open(app) {
      await selectTwoProducts(app);
      await app.tapEach('Compare', /Average score Vita C/, 'Delete product', 'Delete');
    },
  },
  'patterns-empty': { scenario: 'empty', open: (app) => app.tapEach('Compatibility', 'Patterns') },
  'tendency-locked': { open: openSkinTendency },
  'tendency-threshold': { scenario: 'empty', plan: 'premium', open: openSkinTendency },
  'tendency-offline': { plan: 'premium', network: 'offline', open: openSkinTendency },
  'tendency-loading': { plan: 'premium', ai: 'delayed', open: requestAnalysis },
  'tendency-failed': { plan: 'premium', ai: 'error', open: requestAnalysis },
};
