const NUMBER_FORMAT = new Intl.NumberFormat(undefined, { maximumFractionDigits: 2 });
const INPUT_FORMAT = new Intl.NumberFormat(undefined, {
  maximumFractionDigits: 2,
  useGrouping: false,
  numberingSystem: 'latn',
});
const PERCENT_FORMAT = new Intl.NumberFormat(undefined, { style: 'percent' });

/** `1,860` or `7.5` */
export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** Formats the text of an input: the locale's decimal mark, ASCII digits and no grouping. */
export function formatNumberForInput(value: number): string {
  return INPUT_FORMAT.format(value);
}

/** `7.5 h` */
export function formatHours(hours: number): string {
  return `${formatNumber(hours)} h`;
}

/** `40` as `40%` */
export function formatPercent(percent: number): string {
  return PERCENT_FORMAT.format(percent / 100);
}

/** `1 activity` or `1,860 activities` */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
