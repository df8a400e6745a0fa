import { escapeFormula, unescapeFormula } from '@/core/csv/formulaEscape';

test.each(['=1+1', '+41', '- item', '@home', '\tcell', ' =1+1'])('escapes %j', (text) => {
  expect(escapeFormula(text)).toBe(`'${text}`);
});

test.each(['=1+1', "'=1+1", "''-", "'tis", 'a=b'])('restores %j after escaping', (text) => {
  expect(unescapeFormula(escapeFormula(text))).toBe(text);
});
