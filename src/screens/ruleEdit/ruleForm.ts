import type { TFunction } from 'i18next';
import { object, string, type ObjectSchema } from 'yup';

import { splitAliases } from '@/lib/ingredients';
import { MAX_ALIAS_COUNT, MAX_RULE_NAME_LENGTH, MAX_RULE_NOTE_LENGTH } from '@/lib/limits';
import { countCharacters } from '@/lib/text';
import { buildTextSchema } from '@/lib/text/textSchema';
import { RULE_KINDS, type IngredientRule, type RuleKind } from '@/types/records';

export interface RuleFormValues {
  kind: RuleKind;
  name: string;
  aliasText: string;
  note: string;
}

export function buildRuleSchema(t: TFunction): ObjectSchema<RuleFormValues> {
  return object({
    kind: string().oneOf(RULE_KINDS).required(),
    name: buildTextSchema(t, MAX_RULE_NAME_LENGTH, t('rule.nameRequired')),
    note: buildTextSchema(t, MAX_RULE_NOTE_LENGTH),
    aliasText: string()
      .defined()
      .test(
        'count',
        t('rule.tooManyAliases', { limit: MAX_ALIAS_COUNT }),
        (text) => splitAliases(text).length <= MAX_ALIAS_COUNT,
      )
      .test('length', t('rule.nameTooLong', { limit: MAX_RULE_NAME_LENGTH }), (text) =>
        splitAliases(text).every((alias) => countCharacters(alias) <= MAX_RULE_NAME_LENGTH),
      ),
  });
}

export function buildDefaultValues(
  rule: IngredientRule | undefined,
  kind: RuleKind,
): RuleFormValues {
  return {
    kind,
    name: rule?.name ?? '',
    aliasText: rule?.aliases.join('\n') ?? '',
    note: rule?.note ?? '',
  };
}
