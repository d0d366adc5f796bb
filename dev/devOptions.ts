import { isCalendarDate } from '@/lib/dates';
import type { CalendarDate } from '@/types/records';

/** The values of each dev option. Its name is also its link parameter: `?scenario=sample`. */
export const DEV_CHOICES = {
  scenario: [
    'empty',
    'sample',
    'limit',
    'longNames',
    'generated20',
    'generated200',
    'generated2000',
    'corruptProduct',
    'unreadable',
    'newerVersion',
  ],
  plan: ['free', 'premium', 'restorable'],
  billing: ['success', 'failure', 'cancel', 'pending', 'loading', 'unavailable'],
  ai: ['server', 'valid', 'malformed', 'error', 'delayed', 'none'],
  network: ['online', 'offline'],
  notifications: ['grant', 'deny'],
} as const;

export type DevChoiceName = keyof typeof DEV_CHOICES;

export type DevOptions = { [Name in DevChoiceName]?: (typeof DEV_CHOICES)[Name][number] } & {
  today?: CalendarDate;
};

export function parseDevOptions(parameters: URLSearchParams): DevOptions {
  const validEntries = [...parameters].filter(([name, value]) => {
    const choices: readonly string[] | undefined = DEV_CHOICES[name as DevChoiceName];
    const isValid = name === 'today' ? isCalendarDate(value) : choices?.includes(value);
    if (!isValid) console.warn(`Ignoring unknown dev option ${name}=${value}`);
    return isValid;
  });
  return Object.fromEntries(validEntries);
}
