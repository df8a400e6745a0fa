import { getThumbnailSize } from '@/core/media/thumbnailSize';

test.each([
  ['a landscape image', [4032, 3024], [400, 300]],
  ['a portrait image', [1080, 1920], [225, 400]],
  ['a smaller image', [100, 67], [100, 67]],
  ['an extreme panorama', [20_000, 10], [400, 1]],
] as const)('limits the long edge of %s to 400 px', (_description, [width, height], expected) => {
  expect(getThumbnailSize({ width, height })).toEqual({ width: expected[0], height: expected[1] });
});
