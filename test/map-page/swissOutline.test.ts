import { isNearSwitzerland } from '../../map-page/swissOutline';

test.each([
  ['Chancy', 46.132, 5.956],
  ['Boncourt', 47.5, 6.98],
  ['Basel', 47.59, 7.59],
  ['Bargen', 47.808, 8.568],
  ['Kreuzlingen', 47.66, 9.17],
  ['Vaduz', 47.14, 9.52],
  ['Piz Chavalatsch', 46.613, 10.492],
  ['Campocologno', 46.23, 10.14],
  ['Chiasso', 45.818, 9.017],
  ['Dufourspitze', 45.937, 7.867],
  ['the Great St Bernard Pass', 45.869, 7.171],
])('includes %s', (_description, lat, lon) => {
  expect(isNearSwitzerland({ lat, lon })).toBe(true);
});

test.each([
  ['Annecy', 45.9, 6.13],
  ['Besançon', 47.24, 6.02],
  ['Kempten', 47.73, 10.31],
  ['Clusone', 45.89, 9.95],
])('excludes %s', (_description, lat, lon) => {
  expect(isNearSwitzerland({ lat, lon })).toBe(false);
});
