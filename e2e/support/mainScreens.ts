import type { AppPage } from './AppPage';
import type { DevOptions } from '../../dev/devOptions';

/** A state of the app: the dev options that it needs, on top of the sample data, and the way there. */
export interface ScreenState extends DevOptions {
  open?: (app: AppPage) => Promise<unknown>;
}

export const SAMPLE_LABEL =
  'Aqua/Water/Eau, Glycerin, Alcohol Denat., Niacinamide (5%), 1,2-Hexanediol, Ascorbyl Glucoside, Parfum (Fragrance)*, Methylisothiazolinon.';

export async function openProduct(app: AppPage, name = 'Vita C Glow Serum') {
  await app.tap(new RegExp(name));
}

export async function fillNewProduct(app: AppPage) {
  await app.tap(app.t('collection.add'));
  await app.fillField(app.t('product.name'), 'Vita C Glow');
  await app.fillField(app.t('product.brand'), 'Lune Lab');
  await app.tap(app.t('category.serum'), 'radio');
  await app.fillField(app.t('label.title'), SAMPLE_LABEL);
}

export async function selectTwoProducts(app: AppPage) {
  await app.openTab('Compatibility');
  await app.tap(/Vita C Glow/, 'checkbox');
  await app.tap(/Ceramide Night/, 'checkbox');
}

export async function openSkinTendency(app: AppPage) {
  await app.openTab('Compatibility');
  await app.tap(app.t('tendency.title'));
}

export async function requestAnalysis(app: AppPage) {
  await openSkinTendency(app);
  await app.tap(app.t('tendency.analyse'));
  await app.answer(app.t('consent.agree'));
}

export const MAIN_SCREENS: Record<string, ScreenState> = {
  collection: {},
  'product-edit': { open: fillNewProduct },
  'match-sheet': {
    async open(app) {
      await fillNewProduct(app);
      await app.tap(app.t('common.save'));
      await app.getControl(app.t('product.view')).waitFor();
    },
  },
  'product-detail': { open: (app) => openProduct(app) },
  'review-edit': {
    async open(app) {
      await openProduct(app);
      await app.tap(/Calmer since/);
    },
  },
  'history-edit': {
    async open(app) {
      await openProduct(app);
      await app.tap(app.t('history.edit'));
    },
  },
  calendar: {
    async open(app) {
      await app.openTab('Calendar');
      await app.tap(app.t('calendar.day', { day: 10 }), 'radio');
    },
  },
  compatibility: { open: selectTwoProducts },
  compare: {
    async open(app) {
      await selectTwoProducts(app);
      await app.tap(app.t('compare.title'));
    },
  },
  patterns: {
    async open(app) {
      await app.openTab('Compatibility');
      await app.tap(app.t('patterns.title'));
    },
  },
  'skin-tendency': {
    plan: 'premium',
    async open(app) {
      await requestAnalysis(app);
      await app.getText(app.t('tendency.resultTitle')).waitFor();
    },
  },
  ingredients: { open: (app) => app.openTab('Ingredients') },
  'rule-edit': {
    async open(app) {
      await app.openTab('Ingredients');
      await app.tap(app.t('rule.newTitle'));
      await app.fillField(app.t('rule.name'), 'Linalool');
    },
  },
  'label-check': {
    async open(app) {
      await app.openTab('Ingredients');
      await app.tap(new RegExp(app.t('labelCheck.title')));
      await app.fillField(app.t('label.title'), SAMPLE_LABEL);
    },
  },
  paywall: { scenario: 'limit', open: (app) => app.tap(app.t('collection.add')) },
  settings: { open: (app) => app.openTab('Settings') },
};
