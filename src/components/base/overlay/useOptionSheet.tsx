import { useCallback } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme';

import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { SelectionMark } from '../SelectionMark';
import { SheetHeader, useSheet } from './Sheet';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
}

interface OptionSheetOptions<Value> {
  title: string;
  options: SheetOption<Value>[];
  /** With a selected value the sheet is a choice; without one it is a menu of actions. */
  selectedValue?: Value;
}

type ChooseOption = <Value extends string>(
  options: OptionSheetOptions<Value>,
) => Promise<Value | undefined>;

export function useOptionSheet(): ChooseOption {
  const showSheet = useSheet();
  return useCallback<ChooseOption>(
    ({ title, options, selectedValue }) =>
      showSheet((close) => (
        <>
          <SheetHeader title={title} />
          <View>
            {options.map(({ value, label, description, icon, tone }) => (
              <ListRow
                key={value}
                isFlush
                aria-label={label}
                accessibilityHint={description}
                title={label}
                titleColor={tone === 'danger' ? 'danger' : undefined}
                subtitle={description}
                leading={icon && <IconTile icon={icon} tone={tone} />}
                onPress={() => close(value)}
                {...(selectedValue !== undefined && {
                  role: 'radio',
                  'aria-checked': value === selectedValue,
                  trailing: <SelectionMark isSelected={value === selectedValue} />,
                })}
              />
            ))}
          </View>
        </>
      )),
    [showSheet],
  );
}
