const TILE_SIZE = 256;
const COLORS = {
  ground: [244, 241, 228],
  forest: [205, 226, 184],
  contour: [176, 150, 104],
  lake: [190, 221, 238],
  river: [122, 177, 218],
} as const;

function hashLatticePoint(x: number, y: number, seed: number): number {
  const mixed = Math.imul(x, 374761393) + Math.imul(y, 668265263) + Math.imul(seed, 1442695041);
  const hash = Math.imul(mixed ^ (mixed >>> 13), 1274126177);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

function interpolateSmoothly(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction * fraction * (3 - 2 * fraction);
}

/** Value noise from 0 to 1. Each `seed` shears the lattice differently, which hides its axes. */
function sampleNoise(pixelX: number, pixelY: number, wavelength: number, seed: number): number {
  const x = (pixelX + pixelY * 0.13 * seed) / wavelength;
  const y = (pixelY - pixelX * 0.13 * seed) / wavelength;
  const column = Math.floor(x);
  const row = Math.floor(y);
  const sampleRow = (rowIndex: number): number =>
    interpolateSmoothly(
      hashLatticePoint(column, rowIndex, seed),
      hashLatticePoint(column + 1, rowIndex, seed),
      x - column,
    );
  return interpolateSmoothly(sampleRow(row), sampleRow(row + 1), y - row);
}

/** Zero along a river. */
function sampleValley(x: number, y: number): number {
  return Math.sin((y + x * 0.45 + 190 * sampleNoise(x, y, 190, 1)) / 170);
}

/** In contour intervals. */
function sampleElevation(x: number, y: number): number {
  const hills = 11 * sampleNoise(x, y, 150, 2) + 3 * sampleNoise(x, y, 60, 5);
  return hills * 0.5 + (5 + hills * 0.7) * sampleValley(x, y) ** 2;
}

/** Distance in pixels to the nearest line on which `sampleField` is a multiple of `interval`. */
function getIsolineDistance(
  sampleField: (x: number, y: number) => number,
  x: number,
  y: number,
  interval: number,
): number {
  const value = sampleField(x, y);
  const slope = Math.hypot(sampleField(x + 1, y) - value, sampleField(x, y + 1) - value);
  return Math.abs(value - Math.round(value / interval) * interval) / slope;
}

function paintPixel(pixel: Uint8ClampedArray, x: number, y: number): void {
  function blendColor(color: readonly number[], coverage: number, opacity = 1): void {
    if (!(coverage > 0)) return;
    const alpha = Math.min(1, coverage) * opacity;
    color.forEach((value, index) => {
      pixel[index] = value * alpha + (pixel[index] ?? 0) * (1 - alpha);
    });
  }

  const elevation = sampleElevation(x, y);
  const forestDensity = sampleNoise(x, y, 170, 3) + 0.18 * sampleNoise(x, y, 34, 4);
  const contourOpacity = Math.round(elevation) % 5 === 0 ? 0.85 : 0.35;
  blendColor(COLORS.ground, 1);
  blendColor(COLORS.forest, (forestDensity - 0.72) * 150);
  blendColor(COLORS.contour, 1.05 - getIsolineDistance(sampleElevation, x, y, 1), contourOpacity);
  blendColor(COLORS.river, 2.2 - getIsolineDistance(sampleValley, x, y, 4));
  blendColor(COLORS.river, (1.53 - elevation) * 40);
  blendColor(COLORS.lake, (1.48 - elevation) * 40);
}

/** Invented terrain as a PNG. It is a function of the world pixel, so adjacent tiles join. */
export async function drawTerrainTile(tileX: number, tileY: number): Promise<Uint8Array> {
  const image = new ImageData(TILE_SIZE, TILE_SIZE);
  image.data.fill(255);
  for (let index = 0; index < TILE_SIZE ** 2; index++) {
    paintPixel(
      image.data.subarray(index * 4, index * 4 + 3),
      tileX * TILE_SIZE + (index % TILE_SIZE),
      tileY * TILE_SIZE + Math.floor(index / TILE_SIZE),
    );
  }
  const canvas = new OffscreenCanvas(TILE_SIZE, TILE_SIZE);
  canvas.getContext('2d')?.putImageData(image, 0, 0);
  return new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer());
}
