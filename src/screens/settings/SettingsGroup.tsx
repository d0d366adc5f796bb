import { Children, type ReactElement, type ReactNode } from 'react';

import { CardRow } from '@/components/base/Card';
import type { IconName } from '@/components/base/Icon';
import { IconTile } from '@/components/base/IconTile';
import { ListRow, type ListRowProps } from '@/components/base/ListRow';
import { SectionLabel } from '@/components/base/SectionLabel';

interface SettingsGroupProps {
  title: string;
  children: ReactNode;
}

export function SettingsGroup({ title, children }: SettingsGroupProps): ReactElement {
  const rows = Children.toArray(children);
  return (
    <>
      <SectionLabel isAboveCard>{title}</SectionLabel>
      {rows.map((row, index) => (
        <CardRow key={index} index={index} rowCount={rows.length}>
          {row}
        </CardRow>
      ))}
    </>
  );
}

interface SettingsRowProps extends ListRowProps {
  icon: IconName;
  isDestructive?: boolean;
}

export function SettingsRow({ icon, isDestructive, ...rowProps }: SettingsRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      titleColor={isDestructive ? 'danger' : 'textPrimary'}
      leading={<IconTile isSmall icon={icon} tone={isDestructive ? 'danger' : 'accent'} />}
    />
  );
}
