import type { ReactElement } from 'react';

import { AppText } from './AppText';

const FIRST_NUMBER = /^(\D*)(\d[\d,]*)(.*)$/;

/** A caption whose first number stands out. */
export function CountCaption({ children }: { children: string }): ReactElement {
  const [, prefix = children, count, suffix] = FIRST_NUMBER.exec(children) ?? [];
  return (
    <AppText variant="caption" color="textSecondary">
      {prefix}
      {count && (
        <AppText variant="captionStrong" color="accent">
          {count}
        </AppText>
      )}
      {suffix}
    </AppText>
  );
}
