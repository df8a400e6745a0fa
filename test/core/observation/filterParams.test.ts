import { createFilterParams, parseFilterParams } from '@/core/observation/filterParams';

test('a filter survives a round trip through route parameters', () => {
  const filter = { taxonId: 'birds', isUnidentified: true, text: 'a&b', fromDate: '2026-03-01' };

  expect(parseFilterParams(createFilterParams(filter))).toEqual(filter);
});

test('malformed parameters are ignored', () => {
  expect(parseFilterParams({ toDate: 'soon', text: ['a', 'b'] })).toEqual({});
});
