import { expect } from '@playwright/test';

import type { AppPage } from '../../support/AppPage';
import { fillNewProduct, openProduct, type ScreenState } from '../../support/mainScreens';

async function openPhotoMenu(app: AppPage) {
  await fillNewProduct(app);
  await app.tap('Add photo');
}

async function attachPhoto(app: AppPage) {
  await openPhotoMenu(app);
  await app.chooseFile(() => app.answer('Choose from library'), 'assets/icon.png');
  await app.tap('Change photo');
}

async function startAiSearch(app: AppPage, ingredientsText = '') {
  await app.tap('Add product');
  await app.fillField('Name', 'Rice Toner');
  await app.fillField('Ingredients', ingredientsText);
  await app.tap('AI search');
  await app.answer('Agree and continue');
}

async function stopProduct(app: AppPage, name: string) {
  await openProduct(app, name);
  await app.tap('Change status');
  await app.answer('Stopped', 'radio');
}

async function searchCollection(app: AppPage, query: string) {
  await app.tap('Search');
  await app.fillField('Name, brand or ingredient', query);
}

export const PRODUCT_STATES: Record<string, ScreenState> = {
  'collection-empty': { scenario: 'empty' },
  'collection-limit': { scenario: 'limit' },
  'collection-unreadable-product': { scenario: 'corruptProduct' },
  'collection-search': { open: (app) => searchCollection(app, 'ethanol') },
  'collection-no-results': { open: (app) => searchCollection(app, 'retinol') },
  'collection-sort': { open: (app) => app.tap('Sort by') },
  'collection-empty-filter': {
    scenario: 'empty',
    async open(app) {
      await fillNewProduct(app);
      await app.tap('Save');
      await app.getControl('Add review').waitFor();
      await app.tap('Back');
      await app.tap('Wanted', 'radio');
    },
  },
  'edit-invalid': { open: (app) => app.tapEach('Add product', 'Save') },
  'edit-existing': {
    open: (app) => app.tapEach(/Ceramide Night/, 'Edit product', '6 months after opening'),
  },
  'edit-back-fill': {
    async open(app) {
      await app.tap('Add product');
      await app.tap('Stopped', 'radio');
      await app.tap('6 months after opening', 'radio');
    },
  },
  'edit-date': { open: (app) => app.tapEach('Add product', /^Started/) },
  'edit-date-month': {
    async open(app) {
      await app.tapEach('Add product', /^Use up by/);
      await expect(app.getControl('Today')).toBeInViewport({ ratio: 1 });
      await app.tap(/January 2027/);
    },
  },
  'edit-paste': {
    async open(app) {
      await fillNewProduct(app);
      await app.pasteLabel('Urea');
    },
  },
  'edit-discard': {
    async open(app) {
      await fillNewProduct(app);
      await app.tap('Back');
    },
  },
  'edit-save-failed': {
    async open(app) {
      await fillNewProduct(app);
      await app.page.evaluate(() => {
        Storage.prototype.setItem = () => {
          throw new Error('Storage quota exceeded');
        };
      });
      await app.tap('Save');
    },
  },
  'photo-menu': { plan: 'premium', open: attachPhoto },
  'photo-viewer': {
    plan: 'premium',
    async open(app) {
      await attachPhoto(app);
      await app.answer('View full size');
    },
  },
  'photo-camera': {
    plan: 'premium',
    async open(app) {
      await app.page.context().grantPermissions(['camera']);
      await openPhotoMenu(app);
      await app.answer('Take a photo');
      await app.getControl('Shutter').waitFor();
    },
  },
  'photo-camera-denied': {
    plan: 'premium',
    async open(app) {
      await openPhotoMenu(app);
      await app.answer('Take a photo');
      await app.getControl('Open settings').waitFor();
    },
  },
  'ai-offline': { plan: 'premium', network: 'offline', open: (app) => app.tap('Add product') },
  'ai-unavailable': { ai: 'none', open: (app) => app.tap('Add product') },
  'ai-consent': {
    plan: 'premium',
    async open(app) {
      await fillNewProduct(app);
      await app.tap('AI search');
    },
  },
  'ai-searching': { plan: 'premium', ai: 'delayed', open: startAiSearch },
  'ai-draft': { plan: 'premium', open: startAiSearch },
  'ai-replace': { plan: 'premium', open: (app) => startAiSearch(app, 'Aqua') },
  'ai-failed': { plan: 'premium', ai: 'malformed', open: startAiSearch },
  'detail-empty': { scenario: 'limit', open: (app) => openProduct(app, 'Hand Balm') },
  'detail-possible-match': {
    scenario: 'limit',
    notifications: 'deny',
    open: (app) => openProduct(app, 'Rice Milk'),
  },
  'detail-fragrance': { open: (app) => openProduct(app, 'Silk Veil') },
  'detail-reviews': {
    async open(app) {
      await openProduct(app);
      await app.page.mouse.wheel(0, 2_000);
    },
  },
  'detail-ingredient': { open: (app) => app.tapEach(/Vita C/, /^Alcohol Denat/) },
  'detail-status': { open: (app) => app.tapEach(/Vita C/, 'Change status') },
  'detail-status-changed': { open: (app) => stopProduct(app, 'Vita C') },
  'detail-remove-reminder': { open: (app) => stopProduct(app, 'Airy UV') },
  'detail-delete': { open: (app) => app.tapEach(/Vita C/, 'Delete product') },
  'history-invalid': {
    open: (app) => app.tapEach(/Vita C/, 'Edit history', 'To: 10 Jan 2027', '18 January 2027'),
  },
  'review-new': { open: (app) => app.tapEach(/Clear Mint/, 'Add review') },
  'review-delete': { open: (app) => app.tapEach(/Vita C/, /Calmer since/, 'Delete review') },
};
