import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/base/Banner';
import { useCatalogText } from '@/hooks/useCatalogText';
import type { UnitemisedFragrance } from '@/lib/ingredients';

import { MATCH_APPEARANCES } from './matchAppearance';

const MAX_RULE_NAME_COUNT = 3;

export function FragranceNotice({ fragrance }: { fragrance: UnitemisedFragrance }): ReactElement {
  const { t } = useTranslation();
  const { joinNames } = useCatalogText();
  const ruleNames = fragrance.rules.map((rule) => rule.name);
  const message = t('label.fragranceNotice', {
    entry: fragrance.entry.displayName,
    rules: joinNames(ruleNames, MAX_RULE_NAME_COUNT),
  });
  return <Banner {...MATCH_APPEARANCES.possible} message={message} />;
}
