import type { Translate } from './createTranslator';

/** Uses decimal units, as the storage settings of iOS and Android do. */
export function formatByteCount(byteCount: number, t: Translate): string {
  const kilobytes = Math.ceil(byteCount / 1e3);
  if (kilobytes < 1000) return t('storage.unit.kilobytes', { size: kilobytes });

  const megabytes = roundSize(byteCount / 1e6);
  if (megabytes < 1000) return t('storage.unit.megabytes', { size: megabytes });

  return t('storage.unit.gigabytes', { size: roundSize(byteCount / 1e9) });
}

function roundSize(size: number): number {
  return Number(size.toFixed(size < 100 ? 1 : 0));
}
