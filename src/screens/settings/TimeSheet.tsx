import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/base/Button';
import { GridCell } from '@/components/base/date/GridCell';
import { Field } from '@/components/base/Field';
import { Row } from '@/components/base/Layout';
import { SheetHeader } from '@/components/base/overlay/Sheet';

function listPaddedNumbers(length: number, step: number): string[] {
  return Array.from({ length }, (_, index) => String(index * step).padStart(2, '0'));
}

const HOURS = listPaddedNumbers(24, 1);
const MINUTES = listPaddedNumbers(12, 5);

interface TimeSheetProps {
  /** `HH:mm` */
  initialTime: string;
  onSelect: (time: string) => void;
}

export function TimeSheet({ initialTime, onSelect }: TimeSheetProps): ReactElement {
  const { t } = useTranslation();
  const [hour, setHour] = useState(initialTime.slice(0, 2));
  const [minute, setMinute] = useState(initialTime.slice(3));
  const time = `${hour}:${minute}`;
  return (
    <>
      <SheetHeader title={t('settings.reminderTime')} />
      <NumberGrid
        label={t('settings.hour')}
        values={HOURS}
        selectedValue={hour}
        onSelect={setHour}
      />
      <NumberGrid
        label={t('settings.minute')}
        values={MINUTES}
        selectedValue={minute}
        onSelect={setMinute}
      />
      <Button label={t('settings.remindAt', { time })} onPress={() => onSelect(time)} />
    </>
  );
}

interface NumberGridProps {
  label: string;
  values: string[];
  selectedValue: string;
  onSelect: (value: string) => void;
}

function NumberGrid({ label, values, selectedValue, onSelect }: NumberGridProps): ReactElement {
  return (
    <Field label={label}>
      <Row wrap role="radiogroup" aria-label={label}>
        {values.map((value) => (
          <GridCell
            key={value}
            label={value}
            accessibilityLabel={`${label} ${value}`}
            columnCount={6}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        ))}
      </Row>
    </Field>
  );
}
