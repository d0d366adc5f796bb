import { runInThisContext } from 'node:vm';

// Jest gives each test file a copy of `process.env`. Only the host's own `TZ` affects `Date`.
const hostEnv: NodeJS.ProcessEnv = runInThisContext('process.env');
const initialTimeZone = hostEnv.TZ;

/** Both ends of the date line, and daylight saving at 02:00, at midnight and by 30 minutes. */
export const TIME_ZONES = [
  'UTC',
  'Asia/Tokyo',
  'America/Los_Angeles',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Europe/London',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

/** Changes the local time zone until the end of the current test. */
export function setTimeZone(timeZone: string) {
  hostEnv.TZ = timeZone;
}

afterEach(() => {
  if (initialTimeZone === undefined) delete hostEnv.TZ;
  else setTimeZone(initialTimeZone);
});
