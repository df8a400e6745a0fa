import { getPageAfterSwipe } from '@/features/observation/viewer/paging';

test.each([
  ['a left swipe goes to the next page', 1, -0.5, 2],
  ['a right swipe goes to the previous page', 1, 0.5, 0],
  ['a short swipe stays on the page', 1, -0.1, 1],
  ['a fast swipe turns one page only', 0, -5, 1],
  ['a swipe stops at the first page', 0, 0.5, 0],
  ['a swipe stops at the last page', 2, -0.5, 2],
])('%s', (_name, index, swipeFraction, expectedIndex) => {
  expect(getPageAfterSwipe(index, 3, swipeFraction)).toBe(expectedIndex);
});
