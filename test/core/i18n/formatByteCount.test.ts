import { createTranslator } from '@/core/i18n/createTranslator';
import { formatByteCount } from '@/core/i18n/formatByteCount';

test.each([
  [0, '0 kB'],
  [1, '1 kB'],
  [999_999, '1 MB'],
  [12_340_000, '12.3 MB'],
  [123_400_000, '123 MB'],
  [999_900_000, '1 GB'],
  [4_250_000_001, '4.3 GB'],
])('%d bytes are %s', (byteCount, expectedText) => {
  const { t } = createTranslator({ language: 'en', locale: 'en-GB' });

  expect(formatByteCount(byteCount, t)).toBe(expectedText);
});

test('the unit and the decimal separator follow the locale', () => {
  const { t } = createTranslator({ language: 'fr', locale: 'fr-FR' });

  expect(formatByteCount(2_500_000, t)).toBe('2,5 Mo');
});
