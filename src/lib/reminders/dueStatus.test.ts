import { getDueStatus } from './dueStatus';

describe('getDueStatus', () => {
  it('is upcoming on the day before', () => {
    expect(getDueStatus('2027-01-20', '2027-01-19')).toEqual({ kind: 'upcoming' });
  });

  it('is due on the date itself', () => {
    expect(getDueStatus('2027-01-20', '2027-01-20')).toEqual({ kind: 'dueToday' });
  });

  it.each([
    ['2027-01-20', '2027-01-21', 1],
    ['2026-12-30', '2027-01-02', 3],
    ['2028-02-28', '2028-03-01', 2],
  ])('counts %s on %s as overdue by %i', (reminderDate, today, dayCount) => {
    expect(getDueStatus(reminderDate, today)).toEqual({ kind: 'overdue', dayCount });
  });
});
