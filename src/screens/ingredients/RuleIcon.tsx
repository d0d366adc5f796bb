import type { ReactElement } from 'react';

import { IconTile } from '@/components/base/IconTile';
import { MATCH_APPEARANCES } from '@/components/domain/matchAppearance';
import { describeName } from '@/lib/ingredients';
import type { IngredientRule } from '@/types/records';

export function RuleIcon({ rule }: { rule: IngredientRule }): ReactElement {
  const { tone, icon } = MATCH_APPEARANCES[rule.kind];
  return <IconTile tone={tone} icon={describeName(rule.name).type === 'group' ? 'layers' : icon} />;
}
