import { screen } from '@testing-library/react-native';

import {
  buildPeriod,
  buildRecord,
  changeStatus,
  DAY_WIDTH,
  expectLabel,
  openCalendar,
  pressButton,
  renderApp,
} from '../support/app';

it('ends the bar today and hatches the gap after a stop made today', async () => {
  const periods = [buildPeriod('in_use', '2027-01-01')];
  await renderApp({ records: [buildRecord({ name: 'Rice Toner', periods })] });
  await pressButton('Rice Toner');
  await changeStatus('Stopped');
  await pressButton('Back');

  await openCalendar();

  expectLabel('Rice Toner, 20 days, In use 1 Jan – 20 Jan, Stopped 20 Jan – 20 Jan');
  expect(screen.getByTestId('use-bar').props).toMatchObject({ x: 0, width: 20 * DAY_WIDTH });
  expect(screen.getByTestId('stop-hatch').props.d).toMatch(new RegExp(`^M${20 * DAY_WIDTH} `));
});
