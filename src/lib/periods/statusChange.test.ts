import { applyStatusChange, createInitialPeriods } from './statusChange';
import { buildPeriod } from '../../../test/support/builders';

const TODAY = '2027-01-20';

describe('createInitialPeriods', () => {
  it.each(['stopped', 'used_up'] as const)('stores the use that came before %s', (status) => {
    expect(createInitialPeriods(status, TODAY, '2027-01-01')).toEqual([
      buildPeriod('in_use', '2027-01-01', TODAY),
      buildPeriod(status, TODAY),
    ]);
  });

  it.each(['in_use', 'wanted'] as const)('ignores useStartDate for %s', (status) => {
    expect(createInitialPeriods(status, TODAY, '2027-01-01')).toEqual([buildPeriod(status, TODAY)]);
  });

  it('creates one open period without useStartDate', () => {
    expect(createInitialPeriods('stopped', TODAY, null)).toEqual([buildPeriod('stopped', TODAY)]);
  });
});

describe('applyStatusChange', () => {
  const inUsePeriods = [buildPeriod('in_use', '2027-01-01')];

  it('closes the current period today and opens the next one today', () => {
    expect(applyStatusChange(inUsePeriods, 'stopped', TODAY)).toEqual([
      buildPeriod('in_use', '2027-01-01', TODAY),
      buildPeriod('stopped', TODAY),
    ]);
  });

  it('returns the same array for the current status', () => {
    expect(applyStatusChange(inUsePeriods, 'in_use', TODAY)).toBe(inUsePeriods);
  });

  it('restores the history when a change is reverted on the same day', () => {
    const stoppedPeriods = applyStatusChange(inUsePeriods, 'stopped', TODAY);
    expect(applyStatusChange(stoppedPeriods, 'in_use', TODAY)).toEqual(inUsePeriods);
  });

  it('drops a wanted period that opened today', () => {
    expect(applyStatusChange([buildPeriod('wanted', TODAY)], 'in_use', TODAY)).toEqual([
      buildPeriod('in_use', TODAY),
    ]);
  });

  it('keeps an in_use period that opened today', () => {
    expect(applyStatusChange([buildPeriod('in_use', TODAY)], 'stopped', TODAY)).toEqual([
      buildPeriod('in_use', TODAY, TODAY),
      buildPeriod('stopped', TODAY),
    ]);
  });

  it('does not merge equal statuses across a gap', () => {
    const earlierPeriod = buildPeriod('in_use', '2027-01-01', '2027-01-10');
    expect(
      applyStatusChange([earlierPeriod, buildPeriod('stopped', TODAY)], 'in_use', TODAY),
    ).toEqual([earlierPeriod, buildPeriod('in_use', TODAY)]);
  });

  it('changes on the current start date when westward travel puts today before it', () => {
    expect(applyStatusChange([buildPeriod('in_use', '2027-01-21')], 'stopped', TODAY)).toEqual([
      buildPeriod('in_use', '2027-01-21', '2027-01-21'),
      buildPeriod('stopped', '2027-01-21'),
    ]);
  });
});
