import type { AppPage } from '../../support/AppPage';
import type { ScreenState } from '../../support/mainScreens';

async function typeRuleName(app: AppPage, name: string) {
  await app.tapEach('Ingredients', 'New ingredient');
  await app.fillField('Ingredient or group', name);
}

async function saveRule(app: AppPage, name: string) {
  await typeRuleName(app, name);
  await app.tap('Save');
}

export const INGREDIENT_STATES: Record<string, ScreenState> = {
  'ingredients-empty-watch': { scenario: 'empty', open: (app) => app.openTab('Ingredients') },
  'ingredients-empty-good': {
    scenario: 'empty',
    open: (app) => app.tapEach('Ingredients', /^Good/),
  },
  'ingredients-swipe': {
    async open(app) {
      await app.openTab('Ingredients');
      await app.swipe(app.getControl(/^Ethanol.*3 products/), -120);
    },
  },
  'ingredients-undo': {
    open: (app) => app.tapEach('Ingredients', /^Ethanol/, 'Delete ingredient'),
  },
  'rule-products': { open: (app) => app.tapEach('Ingredients', /^Ethanol/) },
  'rule-group': { open: (app) => app.tapEach('Ingredients', /^Fragrance mix/) },
  'rule-suggestions': { open: (app) => typeRuleName(app, 'para') },
  'rule-duplicate': { open: (app) => saveRule(app, 'Parfum') },
  'rule-move': { open: (app) => saveRule(app, 'Squalane') },
  'label-check-empty': {
    scenario: 'empty',
    open: (app) => app.tapEach('Ingredients', /Check a label/),
  },
  'label-check-no-match': {
    async open(app) {
      await app.tapEach('Ingredients', /Check a label/);
      await app.pasteLabel('水、グリセリン、BG、ベタイン、クエン酸');
    },
  },
};
