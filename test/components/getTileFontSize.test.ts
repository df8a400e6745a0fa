import { getTileFontSize } from '@/components/getTileFontSize';

test.each([
  ['Gewöhnliche Wiesen-Flockenblume', 148, 17],
  ['Wiesenschaumkraut', 148, 15],
  ['Feuersalamander', 112, 13],
  ['Hummelschwärmerraupenfund', 112, 13],
])('"%s" in a width of %i dp has the font size %i', (text, width, expectedSize) => {
  expect(getTileFontSize(text, width)).toBe(expectedSize);
});
