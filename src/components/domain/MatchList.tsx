import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '@/components/base/IconTile';
import { Column } from '@/components/base/Layout';
import { ListRow } from '@/components/base/ListRow';
import { SectionLabel } from '@/components/base/SectionLabel';
import { useCatalogText } from '@/hooks/useCatalogText';
import { normaliseName, type LabelReport, type RuleMatch } from '@/lib/ingredients';

import { FragranceNotice } from './FragranceNotice';
import { getMatchKind, MATCH_APPEARANCES } from './matchAppearance';

/** The headline of a label check. An uncertain label never reads as clear. */
export function describeReport(report: LabelReport, t: TFunction): string {
  if (report.watchEntryCount > 0)
    return t('label.watchHeadline', { count: report.watchEntryCount });
  if (report.possibleEntryCount > 0 || report.unitemisedFragrance)
    return t('label.unclearHeadline');
  return t('label.noWatchMatch', { count: report.entries.length });
}

/** Names each matched rule and how the label spelled it. */
export function MatchList({ report }: { report: LabelReport }): ReactElement {
  const { t } = useTranslation();
  const entryCount = report.entries.length;
  return (
    <Column gap="md">
      <MatchSection matches={report.watchMatches} entryCount={entryCount} />
      <MatchSection
        title={t('label.possibleSection')}
        matches={report.possibleMatches}
        entryCount={entryCount}
      />
      {report.unitemisedFragrance && <FragranceNotice fragrance={report.unitemisedFragrance} />}
      <MatchSection
        title={t('label.goodSection')}
        matches={report.goodMatches}
        entryCount={entryCount}
      />
    </Column>
  );
}

interface MatchSectionProps {
  title?: string;
  matches: readonly RuleMatch[];
  entryCount: number;
}

export function MatchSection({
  title,
  matches,
  entryCount,
}: MatchSectionProps): ReactElement | null {
  if (matches.length === 0) return null;
  return (
    <View>
      {title !== undefined && <SectionLabel>{title}</SectionLabel>}
      {matches.map((match) => (
        <MatchRow
          key={`${match.rule.id}:${match.entry.index}`}
          match={match}
          entryCount={entryCount}
        />
      ))}
    </View>
  );
}

function MatchRow({ match, entryCount }: { match: RuleMatch; entryCount: number }): ReactElement {
  const { t } = useTranslation();
  const { getIngredientName } = useCatalogText();
  const { rule, member, entry } = match;
  const memberName = member && getIngredientName(member);
  const isSpelledAsNamed =
    normaliseName(memberName ?? rule.name) === normaliseName(entry.displayName);
  const details = [
    memberName,
    !isSpelledAsNamed && t('label.listedAs', { name: entry.displayName }),
    t('label.position', { count: entry.index + 1, ordinal: true, entryCount }),
  ];
  return (
    <ListRow
      isFlush
      leading={<IconTile {...MATCH_APPEARANCES[getMatchKind(match)]} />}
      title={rule.name}
      subtitle={details.filter(Boolean).join(' · ')}
    />
  );
}
