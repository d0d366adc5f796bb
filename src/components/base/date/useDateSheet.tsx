import { useTranslation } from 'react-i18next';

import { useToday } from '@/hooks/useStores';
import type { CalendarDate } from '@/types/records';

import { Chip, ChipGroup } from '../Chip';
import { DatePicker } from './DatePicker';
import { SheetHeader, useSheet } from '../overlay/Sheet';

export interface DateSheetOptions {
  label: string;
  value: CalendarDate | null;
  allowsFuture?: boolean;
  onChange: (date: CalendarDate) => void;
  /** Offers to remove the date. */
  onClear?: () => void;
}

export function useDateSheet(): (options: DateSheetOptions) => Promise<void> {
  const { t } = useTranslation();
  const showSheet = useSheet();
  const today = useToday();

  return async ({ label, value, allowsFuture, onChange, onClear }) => {
    const date = await showSheet<CalendarDate | null>((close) => (
      <>
        <SheetHeader title={label} />
        <DatePicker selectedDate={value} allowsFuture={allowsFuture} onSelect={close} />
        <ChipGroup>
          <Chip
            tone="accent"
            icon="today-outline"
            label={t('date.today')}
            onPress={() => close(today)}
          />
          {onClear && value !== null && (
            <Chip tone="neutral" icon="close" label={t('date.clear')} onPress={() => close(null)} />
          )}
        </ChipGroup>
      </>
    ));
    if (date === null) onClear?.();
    else if (date !== undefined) onChange(date);
  };
}
