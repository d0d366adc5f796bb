import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppText } from './AppText';
import { Column, Row } from './Layout';

const MIN_FIGURE_WIDTH = 60;

interface FiguresProps {
  figures: { label: string; value: string | number }[];
}

/** A row of large figures, each above its label. */
export function Figures({ figures }: FiguresProps): ReactElement {
  const minWidth = MIN_FIGURE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row wrap gap="xs" align="flex-start">
      {figures.map(({ label, value }) => (
        <Column
          key={label}
          fill
          align="center"
          accessible
          role="group"
          style={{ minWidth }}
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
