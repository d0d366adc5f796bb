import { LIGHT_COLORS } from '@/theme';

import { buildRecord, getBackgroundColor, renderApp, withinButton } from '../support/app';

it('marks the card "overdue 3 days" in red three days after the reminder date', async () => {
  await renderApp({ records: [buildRecord({ name: 'Rice Toner', reminderDate: '2027-01-17' })] });

  const marker = withinButton('Rice Toner').getByText('overdue 3 days');

  expect(getBackgroundColor(marker)).toBe(LIGHT_COLORS.alert);
});
