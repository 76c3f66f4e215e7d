import { resolveExportPeriod } from '../exportPeriods.ts';

test.each([
  ['this_month', '2028-03-31', '2028-03-01', '2028-03-31'],
  ['last_month', '2028-03-31', '2028-02-01', '2028-02-29'],
  ['last_month', '2028-01-01', '2027-12-01', '2027-12-31'],
  ['last_year', '2028-02-29', '2027-01-01', '2027-12-31'],
])('%s on %s is %s to %s', (period, today, from, to) => {
  const nowMs = new Date(`${today}T12:00`).getTime();

  expect(resolveExportPeriod(period, nowMs).query).toEqual({ from, to });
});
