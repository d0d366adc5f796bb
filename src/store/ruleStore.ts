import { createStore, type StoreApi } from 'zustand/vanilla';

import { removeDuplicates } from '@/lib/lists';
import { cleanText } from '@/lib/text';
import { createId } from '@/storage/createId';
import { deriveRuleKeys } from '@/storage/derivedFields';
import { assertRuleCount, ruleSchema, validateValue } from '@/storage/schemas';
import type { IngredientRule } from '@/types/records';

import type { RecordStoreContext } from './recordStoreContext';

export type RuleInput = Pick<IngredientRule, 'kind' | 'name' | 'aliases' | 'note'>;

export interface RuleState {
  rules: IngredientRule[];
  /** Adds a rule, or updates the one with `ruleId`. */
  saveRule: (input: RuleInput, ruleId?: string) => Promise<IngredientRule>;
  deleteRule: (ruleId: string) => Promise<void>;
  /** Undoes `deleteRule`: `rule` returns with its id, at its former index. */
  restoreRule: (rule: IngredientRule) => Promise<void>;
}

function buildRule({ kind, name, aliases, note }: RuleInput, id: string): IngredientRule {
  const rule = {
    id,
    kind,
    name: cleanText(name),
    aliases: removeDuplicates(aliases.map(cleanText)).filter((alias) => alias !== ''),
    note: cleanText(note),
  };
  return deriveRuleKeys(validateValue(ruleSchema, rule));
}

export function createRuleStore({
  repository,
  enqueueTask,
}: RecordStoreContext): StoreApi<RuleState> {
  const formerIndexByRuleId = new Map<string, number>();

  return createStore<RuleState>()((set, get) => {
    function findIndexById(ruleId: string): number {
      return get().rules.findIndex(({ id }) => id === ruleId);
    }

    async function commitRules(rules: IngredientRule[]): Promise<void> {
      assertRuleCount(rules.length);
      await repository.saveSection('rules', rules);
      set({ rules });
    }

    function insertRule(rule: IngredientRule): Promise<void> {
      const rules = get().rules.slice();
      rules.splice(formerIndexByRuleId.get(rule.id) ?? rules.length, 0, rule);
      return commitRules(rules);
    }

    function updateRule(rule: IngredientRule): Promise<void> {
      if (findIndexById(rule.id) < 0) throw new Error(`ruleId ${rule.id} does not exist`);
      return commitRules(
        get().rules.map((savedRule) => (savedRule.id === rule.id ? rule : savedRule)),
      );
    }

    return {
      rules: [],

      saveRule: (input, ruleId) =>
        enqueueTask(async () => {
          const rule = buildRule(input, ruleId ?? createId());
          await (ruleId === undefined ? insertRule(rule) : updateRule(rule));
          return rule;
        }),

      deleteRule: (ruleId) =>
        enqueueTask(async () => {
          const index = findIndexById(ruleId);
          if (index < 0) return;
          await commitRules(get().rules.filter(({ id }) => id !== ruleId));
          formerIndexByRuleId.set(ruleId, index);
        }),

      restoreRule: (rule) =>
        enqueueTask(async () => {
          if (findIndexById(rule.id) < 0) await insertRule(buildRule(rule, rule.id));
        }),
    };
  });
}
