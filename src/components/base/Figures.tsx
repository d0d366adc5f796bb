import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { Column, Row } from './Layout';

interface FiguresProps {
  figures: { label: string; value: string | number }[];
}

/** A row of large figures, each above its label. */
export function Figures({ figures }: FiguresProps): ReactElement {
  return (
    <Row gap="xs" align="flex-start">
      {figures.map(({ label, value }) => (
        <Column
          key={label}
          fill
          align="center"
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
        >
          <AppText variant="figure" align="center">
            {value}
          </AppText>
          <AppText variant="small" color="textSecondary" align="center">
            {label}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}
