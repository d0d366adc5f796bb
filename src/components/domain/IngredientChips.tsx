import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '@/components/base/Chip';
import type { IngredientEntry, LabelReport } from '@/lib/ingredients';

import { useIngredientSheet } from './IngredientSheet';
import { getMatchKind, MATCH_APPEARANCES } from './matchAppearance';

const PAGE_SIZE = 100;

interface IngredientChipsProps {
  report: LabelReport;
  /** A subset of `report.entries`. */
  entries?: readonly IngredientEntry[];
  /** The product that the label belongs to. */
  productId?: string;
  /** The number of leading entries shown at first. Matched entries are always shown. */
  initialCount: number;
}

export function IngredientChips({
  report,
  entries = report.entries,
  productId,
  initialCount,
}: IngredientChipsProps): ReactElement {
  const { t } = useTranslation();
  const showIngredientSheet = useIngredientSheet();
  const [leadingCount, setLeadingCount] = useState(initialCount);
  const visibleEntries = entries.filter(
    (entry, index) => index < leadingCount || report.entryMatches[entry.index],
  );
  const hiddenCount = entries.length - visibleEntries.length;
  return (
    <ChipGroup>
      {visibleEntries.map((entry) => {
        const match = report.entryMatches[entry.index];
        const kind = match && getMatchKind(match);
        return (
          <Chip
            key={entry.index}
            label={entry.displayName}
            onPress={() => showIngredientSheet({ entry, match, productId })}
            {...(kind && {
              ...MATCH_APPEARANCES[kind],
              accessibilityLabel: `${entry.displayName}: ${t(`label.matchKind.${kind}`)}`,
            })}
          />
        );
      })}
      {hiddenCount > 0 && (
        <Chip
          tone="accent"
          icon="chevron-down"
          label={t('common.showMore', { count: hiddenCount })}
          onPress={() => setLeadingCount(leadingCount + PAGE_SIZE)}
        />
      )}
    </ChipGroup>
  );
}
