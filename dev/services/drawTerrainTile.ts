const TILE_SIZE = 256;
const COLORS = {
  ground: [244, 241, 228],
  forest: [205, 226, 184],
  contour: [176, 150, 104],
  lake: [190, 221, 238],
  river: [122, 177, 218],
} as const;

function hashPoint(x: number, y: number, seed: number): number {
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
  const top = interpolateSmoothly(
    hashPoint(column, row, seed),
    hashPoint(column + 1, row, seed),
    x - column,
  );
  const bottom = interpolateSmoothly(
    hashPoint(column, row + 1, seed),
    hashPoint(column + 1, row + 1, seed),
    x - column,
  );
  return interpolateSmoothly(top, bottom, y - row);
}

interface TerrainSample {
  /** Zero along a river. */
  valley: number;
  /** In contour intervals. */
  elevation: number;
  forestDensity: number;
}

function sampleTerrain(x: number, y: number): TerrainSample {
  const valley = Math.sin((y + x * 0.45 + 190 * sampleNoise(x, y, 190, 1)) / 170);
  const hills = 11 * sampleNoise(x, y, 150, 2) + 3 * sampleNoise(x, y, 60, 5);
  return {
    valley,
    elevation: hills * 0.5 + (5 + hills * 0.7) * valley * valley,
    forestDensity: sampleNoise(x, y, 170, 3) + 0.18 * sampleNoise(x, y, 34, 4),
  };
}

/** Distance in pixels to the line on which a field equals `level`, from three adjacent values. */
function getLineDistance(
  level: number,
  value: number,
  rightValue: number,
  lowerValue: number,
): number {
  return Math.abs(value - level) / Math.sqrt((rightValue - value) ** 2 + (lowerValue - value) ** 2);
}

/** Invented terrain as a PNG. It is a function of the world pixel, so adjacent tiles join. */
export async function drawTerrainTile(tileX: number, tileY: number): Promise<Uint8Array> {
  const pixels = new Uint8ClampedArray(TILE_SIZE * TILE_SIZE * 4).fill(255);

  function sampleRow(y: number): TerrainSample[] {
    return Array.from({ length: TILE_SIZE + 1 }, (_, x) =>
      sampleTerrain(tileX * TILE_SIZE + x, tileY * TILE_SIZE + y),
    );
  }

  function blendColor(offset: number, color: readonly number[], coverage: number): void {
    if (!(coverage > 0)) return;
    const alpha = Math.min(1, coverage);
    for (let channel = 0; channel < 3; channel++) {
      pixels[offset + channel] =
        (color[channel] ?? 0) * alpha + (pixels[offset + channel] ?? 0) * (1 - alpha);
    }
  }

  function paintPixel(
    offset: number,
    { valley, elevation, forestDensity }: TerrainSample,
    right: TerrainSample,
    lower: TerrainSample,
  ): void {
    const contour = Math.round(elevation);
    const contourCoverage =
      1 - getLineDistance(contour, elevation, right.elevation, lower.elevation);
    blendColor(offset, COLORS.ground, 1);
    blendColor(offset, COLORS.forest, (forestDensity - 0.72) * 150);
    blendColor(offset, COLORS.contour, contourCoverage * (contour % 5 === 0 ? 0.9 : 0.4));
    blendColor(offset, COLORS.river, 2.2 - getLineDistance(0, valley, right.valley, lower.valley));
    blendColor(offset, COLORS.river, (1.53 - elevation) * 40);
    blendColor(offset, COLORS.lake, (1.48 - elevation) * 40);
  }

  let row = sampleRow(0);
  for (let y = 0; y < TILE_SIZE; y++) {
    const nextRow = sampleRow(y + 1);
    row.slice(0, TILE_SIZE).forEach((sample, x) => {
      paintPixel((y * TILE_SIZE + x) * 4, sample, row[x + 1] ?? sample, nextRow[x] ?? sample);
    });
    row = nextRow;
  }

  const canvas = new OffscreenCanvas(TILE_SIZE, TILE_SIZE);
  canvas.getContext('2d')?.putImageData(new ImageData(pixels, TILE_SIZE), 0, 0);
  return new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer());
}
