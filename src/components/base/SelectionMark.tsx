import type { ReactElement } from 'react';

import { Icon } from './Icon';

export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
  return (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={25}
      color={isSelected ? 'accent' : 'inputBorder'}
    />
  );
}
