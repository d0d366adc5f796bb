import { AppText } from '@/components/base/AppText';
import { Chip, ChipGroup } from '@/components/base/Chip';
import { Field } from '@/components/base/Field';
import { IconButton } from '@/components/base/IconButton';
import { Row } from '@/components/base/Layout';
import { Note } from '@/components/base/Note';
import { addDaysToDate, toCalendarDate } from '@/lib/dates';
import { LIGHT_COLORS, RADIUS, SPACING } from '@/theme';
import { useState, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { DEV_CHOICES, type DevChoiceName, type DevOptions } from './devOptions';

const DAY_STEPS = [-30, -1, 1, 30];

interface DevPanelProps {
  options: DevOptions;
  onChange: (changes: DevOptions) => void;
}

export function DevPanel({ options, onChange }: DevPanelProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [realToday] = useState(() => toCalendarDate(new Date()));
  const today = options.today ?? realToday;

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Open dev panel"
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <View style={styles.grip} />
      </Pressable>
    );
  }

  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      <Row justify="space-between">
        <AppText variant="subtitle">Dev panel</AppText>
        <IconButton
          variant="muted"
          icon="close"
          label="Close dev panel"
          onPress={() => setIsOpen(false)}
        />
      </Row>
      <Note>Each change relaunches the app. A scenario replaces all stored data.</Note>
      {Object.entries(DEV_CHOICES).map(([name, values]) => (
        <Field key={name} label={name}>
          <ChipGroup>
            {values.map((value) => (
              <Chip
                key={value}
                label={value}
                isSelected={options[name as DevChoiceName] === value}
                onPress={() => onChange({ [name]: value })}
              />
            ))}
          </ChipGroup>
        </Field>
      ))}
      <Field label={`today: ${today}`}>
        <ChipGroup>
          {DAY_STEPS.map((dayCount) => (
            <Chip
              key={dayCount}
              label={`${dayCount > 0 ? '+' : ''}${dayCount} d`}
              onPress={() => onChange({ today: addDaysToDate(today, dayCount) })}
            />
          ))}
          <Chip label="real date" onPress={() => onChange({ today: undefined })} />
        </ChipGroup>
      </Field>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The handle stays inside the page margin, so it covers no control.
  handle: {
    position: 'absolute',
    top: '58%',
    right: 0,
    paddingHorizontal: 5,
    paddingVertical: SPACING.md,
  },
  grip: {
    width: 4,
    height: 40,
    borderRadius: RADIUS.pill,
    backgroundColor: LIGHT_COLORS.inputBorder,
  },
  panel: { position: 'absolute', inset: 0, backgroundColor: LIGHT_COLORS.surface },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingVertical: 56 },
});
