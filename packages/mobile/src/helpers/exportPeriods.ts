// The periods offered for the expense export, as inclusive calendar dates.
import moment from 'moment';

export const EXPORT_PERIODS = [
  { value: 'this_month', label: 'This month' },
  { value: 'last_month', label: 'Last month' },
  { value: 'this_year', label: 'This year' },
  { value: 'last_year', label: 'Last year' },
  { value: 'all', label: 'All trips' },
] as const;

export type ExportPeriod = (typeof EXPORT_PERIODS)[number]['value'];

const CALENDAR_SPANS = {
  this_month: { unit: 'month', offset: 0, nameFormat: 'YYYY-MM' },
  last_month: { unit: 'month', offset: -1, nameFormat: 'YYYY-MM' },
  this_year: { unit: 'year', offset: 0, nameFormat: 'YYYY' },
  last_year: { unit: 'year', offset: -1, nameFormat: 'YYYY' },
} as const;

export function resolveExportPeriod(
  period: ExportPeriod,
  nowMs: number
): { query: { from?: string; to?: string }; fileName: string } {
  if (period === 'all') return { query: {}, fileName: 'evenfare-trips.csv' };

  const { unit, offset, nameFormat } = CALENDAR_SPANS[period];
  const start = moment(nowMs).startOf(unit).add(offset, unit);
  return {
    query: {
      from: start.format('YYYY-MM-DD'),
      to: start.clone().endOf(unit).format('YYYY-MM-DD'),
    },
    fileName: `evenfare-trips-${start.format(nameFormat)}.csv`,
  };
}
