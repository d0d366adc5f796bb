import { getStringAsync } from 'expo-clipboard';
import { useDeferredValue, useMemo, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Field } from '@/components/base/Field';
import { LinkButton } from '@/components/base/LinkButton';
import { Note } from '@/components/base/Note';
import { useOptionSheet } from '@/components/base/overlay/useOptionSheet';
import { Tag, TagGroup } from '@/components/base/Tag';
import { TextBox } from '@/components/base/TextBox';
import { useAction } from '@/hooks/useAction';
import { useRuleIndex } from '@/hooks/useRuleIndex';
import { checkLabel, type LabelReport } from '@/lib/ingredients';
import { MAX_INGREDIENTS_LENGTH } from '@/lib/limits';
import { countCharacters } from '@/lib/text';

import { FindingTags } from './FindingTags';
import { MATCH_APPEARANCES } from './matchAppearance';

function exceedsLimit(text: string): boolean {
  return countCharacters(text) > MAX_INGREDIENTS_LENGTH;
}

/** Checks `text` without delaying typing. A text past the limit is not parsed and has no entries. */
export function useLiveLabelReport(text: string): LabelReport {
  const ruleIndex = useRuleIndex();
  const deferredText = useDeferredValue(text);
  return useMemo(
    () => checkLabel(exceedsLimit(deferredText) ? '' : deferredText, ruleIndex),
    [deferredText, ruleIndex],
  );
}

interface LabelFieldProps {
  text: string;
  report: LabelReport;
  onChangeText: (text: string) => void;
  /** Called when a paste takes the place of the whole text. */
  onReplace?: () => void;
  ref?: Ref<TextInput>;
}

/** The ingredient text of a label, with a Paste button and live counts. */
export function LabelField({
  text,
  report,
  onChangeText,
  onReplace,
  ref,
}: LabelFieldProps): ReactElement {
  const { t } = useTranslation();
  const chooseOption = useOptionSheet();
  const { runAction } = useAction();
  const isEmpty = text.trim() === '';
  const isTooLong = exceedsLimit(text);

  async function pasteText(): Promise<void> {
    const pastedText = await getStringAsync();
    if (pastedText.trim() === '') throw new Error('The clipboard holds no text');
    const mode = isEmpty
      ? 'replace'
      : await chooseOption({
          title: t('label.paste'),
          options: [
            { value: 'replace', label: t('label.pasteReplace'), icon: 'swap-horizontal' },
            { value: 'append', label: t('label.pasteAppend'), icon: 'add' },
          ],
        });
    if (mode === 'append') onChangeText(`${text.trimEnd()}\n${pastedText}`);
    if (mode === 'replace') {
      onChangeText(pastedText);
      onReplace?.();
    }
  }

  return (
    <Field
      label={t('label.title')}
      error={isTooLong ? t('form.tooLong', { limit: MAX_INGREDIENTS_LENGTH }) : undefined}
      accessory={
        <LinkButton
          icon="clipboard-outline"
          label={t('label.paste')}
          onPress={() => runAction(pasteText, t('label.clipboardEmpty'))}
        />
      }
    >
      <TextBox
        ref={ref}
        multiline
        autoCorrect={false}
        label={t('label.title')}
        placeholder={t('label.placeholder')}
        value={text}
        isInvalid={isTooLong}
        onChangeText={onChangeText}
      />
      {isEmpty && <Note icon="scan-outline">{t('label.scanHint')}</Note>}
      {report.entries.length > 0 && (
        <TagGroup>
          <Tag tone="neutral" label={t('label.entryCount', { count: report.entries.length })} />
          <FindingTags findings={report} />
          {report.goodEntryCount > 0 && (
            <Tag
              {...MATCH_APPEARANCES.good}
              label={t('label.goodCount', { count: report.goodEntryCount })}
            />
          )}
        </TagGroup>
      )}
    </Field>
  );
}
