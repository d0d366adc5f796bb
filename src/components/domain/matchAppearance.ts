import type { IconName } from '@/components/base/Icon';
import type { RuleMatch } from '@/lib/ingredients';
import type { Tone } from '@/theme';

export const MATCH_APPEARANCES = {
  watch: { tone: 'danger', icon: 'warning' },
  possible: { tone: 'warning', icon: 'help-circle' },
  good: { tone: 'success', icon: 'checkmark-circle' },
} satisfies Record<string, { tone: Tone; icon: IconName }>;

export function getMatchKind(match: RuleMatch): keyof typeof MATCH_APPEARANCES {
  return match.confidence === 'possible' ? 'possible' : match.rule.kind;
}
