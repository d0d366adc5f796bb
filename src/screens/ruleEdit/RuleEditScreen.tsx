import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/base/FormScreen';
import { FormTextField } from '@/components/base/FormTextField';
import { useConfirm } from '@/components/base/overlay/ConfirmDialog';
import { Segments } from '@/components/base/Segments';
import { useFormActions } from '@/components/base/useFormActions';
import { useRuleStore } from '@/hooks/useStores';
import { findDuplicateRule, splitAliases } from '@/lib/ingredients';
import { MAX_ALIAS_COUNT, MAX_RULE_NOTE_LENGTH } from '@/lib/limits';
import { removeDuplicates } from '@/lib/lists';
import type { StackScreenProps } from '@/navigation/routes';
import { playSaveHaptic } from '@/services/haptics';
import type { RuleInput } from '@/store/ruleStore';
import { RULE_KINDS, type IngredientRule } from '@/types/records';

import { NameSuggestions } from './NameSuggestions';
import { buildDefaultValues, buildRuleSchema, type RuleFormValues } from './ruleForm';

export function RuleEditScreen({ route }: StackScreenProps<'RuleEdit'>): ReactElement {
  const { t } = useTranslation();
  const { kind, ruleId } = route.params;
  const { rules, saveRule } = useRuleStore((state) => state);
  const confirm = useConfirm();
  const { control, formState, handleSubmit, setError, setValue } = useForm<RuleFormValues>({
    resolver: yupResolver(buildRuleSchema(t)),
    defaultValues: buildDefaultValues(
      rules.find(({ id }) => id === ruleId),
      kind,
    ),
  });
  const { isSaving, runWrite, exitForm } = useFormActions(formState.isDirty);

  async function saveAndExit(input: RuleInput, savedRuleId: string | undefined): Promise<void> {
    await saveRule(input, savedRuleId);
    playSaveHaptic();
    exitForm();
  }

  function describeDuplicate(duplicate: IngredientRule): string {
    return t('rule.duplicate', { name: duplicate.name, list: t(`rule.kind.${duplicate.kind}`) });
  }

  async function resolveDuplicate(input: RuleInput, duplicate: IngredientRule): Promise<void> {
    const message = describeDuplicate(duplicate);
    if (ruleId || duplicate.kind === input.kind)
      return setError('name', { message }, { shouldFocus: true });
    const aliases = removeDuplicates([...duplicate.aliases, ...input.aliases]);
    if (aliases.length > MAX_ALIAS_COUNT) {
      const limit = MAX_ALIAS_COUNT - duplicate.aliases.length;
      return setError('aliasText', { message: t('rule.tooManyAliases', { limit }) });
    }
    const shouldMove = await confirm({
      icon: 'swap-horizontal',
      title: t('rule.moveTitle'),
      message,
      confirmLabel: t('rule.moveTo', { list: t(`rule.kind.${input.kind}`) }),
    });
    if (!shouldMove) return;
    await saveAndExit(
      {
        kind: input.kind,
        name: duplicate.name,
        aliases,
        note: input.note.trim() || duplicate.note,
      },
      duplicate.id,
    );
  }

  async function submitForm({ aliasText, ...values }: RuleFormValues): Promise<void> {
    const input = { ...values, aliases: splitAliases(aliasText) };
    const duplicate = findDuplicateRule({ id: ruleId, name: input.name, aliases: [] }, rules);
    const otherRules = rules.filter((rule) => rule !== duplicate);
    const aliasDuplicate = findDuplicateRule({ ...input, id: ruleId }, otherRules);
    if (aliasDuplicate) {
      return setError(
        'aliasText',
        { message: describeDuplicate(aliasDuplicate) },
        { shouldFocus: true },
      );
    }
    await (duplicate ? resolveDuplicate(input, duplicate) : saveAndExit(input, ruleId));
  }

  return (
    <FormScreen
      layout="form"
      title={ruleId ? t('rule.editTitle') : t('rule.newTitle')}
      isSaving={isSaving}
      onSave={() => runWrite(handleSubmit(submitForm))}
    >
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <Segments
            label={t('rule.list')}
            values={RULE_KINDS}
            selectedValue={field.value}
            getLabel={(value) => t(`rule.kind.${value}`)}
            onSelect={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('rule.name')}
        placeholder={t('rule.namePlaceholder')}
        autoCorrect={false}
        autoFocus={!ruleId}
      />
      <NameSuggestions
        control={control}
        onSelect={(name) => setValue('name', name, { shouldDirty: true, shouldValidate: true })}
      />
      <FormTextField
        multiline
        control={control}
        name="aliasText"
        label={t('rule.aliases')}
        placeholder={t('rule.aliasesPlaceholder')}
        autoCorrect={false}
      />
      <FormTextField
        multiline
        control={control}
        name="note"
        label={t('rule.note')}
        placeholder={t('rule.notePlaceholder')}
        characterLimit={MAX_RULE_NOTE_LENGTH}
      />
    </FormScreen>
  );
}
