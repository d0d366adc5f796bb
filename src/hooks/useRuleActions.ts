import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/base/overlay/ConfirmDialog';
import { findDuplicateRule } from '@/lib/ingredients';
import { MAX_RULE_NAME_LENGTH } from '@/lib/limits';
import { countCharacters } from '@/lib/text';
import { playSaveHaptic } from '@/services/haptics';
import type { IngredientRule, RuleKind } from '@/types/records';

import { useAction } from './useAction';
import { useStores, useToastStore } from './useStores';

interface RuleActions {
  /** Adds each name to the list, or moves the rule that already has that name. */
  addRules: (kind: RuleKind, names: string[]) => Promise<void>;
  /** Deletes at once and offers Undo. */
  deleteRule: (rule: IngredientRule, onDeleted?: () => void) => Promise<void>;
}

export function useRuleActions(): RuleActions {
  const { t } = useTranslation();
  const ruleStore = useStores().rules;
  const showToast = useToastStore((state) => state.showToast);
  const { runAction } = useAction();
  const confirm = useConfirm();

  /** A rule's aliases can name other ingredients, which would move with it. */
  async function confirmMove(rule: IngredientRule, kind: RuleKind): Promise<boolean> {
    if (rule.aliases.length === 0) return true;
    return confirm({
      icon: 'swap-horizontal',
      title: t('rule.moveAllTitle'),
      message: t('rule.moveAllMessage', {
        names: [rule.name, ...rule.aliases].join(t('common.separator')),
      }),
      confirmLabel: t('rule.moveTo', { list: t(`rule.kind.${kind}`) }),
    });
  }

  return {
    addRules: (kind, names) =>
      runAction(async () => {
        if (names.some((name) => countCharacters(name) > MAX_RULE_NAME_LENGTH)) {
          return showToast({
            message: t('rule.nameTooLong', { limit: MAX_RULE_NAME_LENGTH }),
            isError: true,
          });
        }
        for (const name of names) {
          const { rules, saveRule } = ruleStore.getState();
          const newRule = { name, aliases: [], note: '' };
          const existingRule = findDuplicateRule(newRule, rules);
          if (existingRule && !(await confirmMove(existingRule, kind))) return;
          await saveRule({ ...(existingRule ?? newRule), kind }, existingRule?.id);
        }
        playSaveHaptic();
        const name = names.join(t('common.separator'));
        showToast({ message: t('rule.added', { name, list: t(`rule.kind.${kind}`) }) });
      }),

    deleteRule: (rule, onDeleted) =>
      runAction(async () => {
        const { deleteRule, restoreRule } = ruleStore.getState();
        await deleteRule(rule.id);
        onDeleted?.();
        showToast({
          message: t('common.deleted', { name: rule.name }),
          action: { label: t('common.undo'), onPress: () => runAction(() => restoreRule(rule)) },
        });
      }),
  };
}
