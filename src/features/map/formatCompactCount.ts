/** At most four characters below a million, to fit a pin or a bar: 999, 1.2k, 12k. */
export function formatCompactCount(count: number, formatNumber: (value: number) => string): string {
  if (count < 1000) return formatNumber(count);
  const thousands = count < 10_000 ? Math.round(count / 100) / 10 : Math.round(count / 1000);
  return `${formatNumber(thousands)}k`;
}
