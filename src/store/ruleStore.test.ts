import { MAX_RULE_COUNT } from '@/lib/limits';

import { buildRule } from '../../test/support/builders';
import {
  buildRuleInput,
  createRecordServices,
  launchStores,
} from '../../test/support/recordStores';

async function createRuleContext(names = []) {
  const services = createRecordServices();
  const { rules: store } = await launchStores(services);
  const actions = store.getState();
  const rules = await Promise.all(names.map((name) => actions.saveRule(buildRuleInput({ name }))));
  return { services, store, actions, rules };
}

it('stores every rule that is saved concurrently', async () => {
  const { services, rules } = await createRuleContext(['Ethanol', 'Parfum', 'Menthol']);
  expect((await launchStores(services)).rules.getState().rules).toEqual(rules);
});

it('drops blank and repeated aliases', async () => {
  const { actions } = await createRuleContext();
  const rule = await actions.saveRule(buildRuleInput({ aliases: [' Alcohol ', '', 'Alcohol'] }));
  expect(rule.aliases).toEqual(['Alcohol']);
});

it('recomputes normalisedKeys when a rule is edited', async () => {
  const { actions, store, rules } = await createRuleContext(['Ethanol']);
  await actions.saveRule(buildRuleInput({ name: 'Citric Acid', aliases: ['ｸｴﾝ酸'] }), rules[0].id);
  expect(store.getState().rules).toMatchObject([
    { id: rules[0].id, normalisedKeys: ['citricacid', 'クエン酸'] },
  ]);
});

it('rejects an edit of an unknown ruleId', async () => {
  const { actions } = await createRuleContext();
  await expect(actions.saveRule(buildRuleInput(), buildRule().id)).rejects.toThrow(
    'does not exist',
  );
});

it('restores a deleted rule at its former index', async () => {
  const { actions, store, rules } = await createRuleContext(['Ethanol', 'Parfum', 'Menthol']);
  await actions.deleteRule(rules[1].id);
  expect(store.getState().rules).toEqual([rules[0], rules[2]]);
  await actions.restoreRule(rules[1]);
  expect(store.getState().rules).toEqual(rules);
});

it('does not restore a rule that exists', async () => {
  const { actions, store, rules } = await createRuleContext(['Ethanol']);
  await actions.restoreRule(rules[0]);
  expect(store.getState().rules).toEqual(rules);
});

it('rejects a rule beyond MAX_RULE_COUNT', async () => {
  const { actions, store } = await createRuleContext();
  store.setState({ rules: Array.from({ length: MAX_RULE_COUNT - 1 }, () => buildRule()) });
  await actions.saveRule(buildRuleInput());
  await expect(actions.saveRule(buildRuleInput())).rejects.toMatchObject({ code: 'ruleLimit' });
});
