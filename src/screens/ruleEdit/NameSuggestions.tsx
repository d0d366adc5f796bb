import { useDeferredValue, type ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { Chip, ChipGroup } from '@/components/base/Chip';
import { Column } from '@/components/base/Layout';
import { RuleCoverage } from '@/components/domain/RuleCoverage';
import { splitAliases, suggestCatalogNames } from '@/lib/ingredients';
import { MAX_ALIAS_COUNT, MAX_RULE_NAME_LENGTH } from '@/lib/limits';
import { countCharacters } from '@/lib/text';

import type { RuleFormValues } from './ruleForm';

const MAX_SUGGESTION_COUNT = 6;

interface NameSuggestionsProps {
  control: Control<RuleFormValues>;
  onSelect: (name: string) => void;
}

export function NameSuggestions({ control, onSelect }: NameSuggestionsProps): ReactElement | null {
  const name = useDeferredValue(useWatch({ control, name: 'name' })).trim();
  const aliasText = useDeferredValue(useWatch({ control, name: 'aliasText' }));
  if (name === '' || countCharacters(name) > MAX_RULE_NAME_LENGTH) return null;

  const suggestions = suggestCatalogNames(name, MAX_SUGGESTION_COUNT).filter(
    (suggestion) => suggestion.name !== name,
  );
  return (
    <Column gap="sm">
      {suggestions.length > 0 && (
        <ChipGroup>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion.name}
              icon={suggestion.type === 'group' ? 'layers-outline' : undefined}
              label={suggestion.name}
              onPress={() => onSelect(suggestion.name)}
            />
          ))}
        </ChipGroup>
      )}
      <RuleCoverage ruleNames={[name, ...splitAliases(aliasText).slice(0, MAX_ALIAS_COUNT)]} />
    </Column>
  );
}
