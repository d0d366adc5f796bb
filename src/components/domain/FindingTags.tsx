import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/base/Tag';
import type { LabelFindings } from '@/lib/ingredients';

import { MATCH_APPEARANCES } from './matchAppearance';

/** The warnings of a label, uncertain ones included, as tags for a wrapping row. */
export function FindingTags({ findings }: { findings: LabelFindings }): ReactElement {
  const { t } = useTranslation();
  const { watchEntryCount, possibleEntryCount, unitemisedFragrance } = findings;
  return (
    <>
      {watchEntryCount > 0 && (
        <Tag
          {...MATCH_APPEARANCES.watch}
          label={t('label.watchCount', { count: watchEntryCount })}
        />
      )}
      {possibleEntryCount > 0 && (
        <Tag
          {...MATCH_APPEARANCES.possible}
          label={t('label.possibleCount', { count: possibleEntryCount })}
        />
      )}
      {unitemisedFragrance && (
        <Tag {...MATCH_APPEARANCES.possible} label={t('label.fragranceTag')} />
      )}
    </>
  );
}
