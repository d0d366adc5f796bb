import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

interface NoteProps {
  icon?: IconName;
  children: string;
}

/** Small print: a hint or a disclaimer. */
export function Note({ icon = 'information-circle-outline', children }: NoteProps): ReactElement {
  return (
    <Row gap="sm" align="flex-start">
      <Icon name={icon} size={15} color="textSecondary" />
      <AppText variant="small" color="textSecondary">
        {children}
      </AppText>
    </Row>
  );
}
