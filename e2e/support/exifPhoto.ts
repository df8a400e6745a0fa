import { readFileSync } from 'node:fs';

import type { Position } from '@/types/position';

const JPEG_START_BYTES = 2;
const APP1_MARKER = 0xffe1;
const TIFF_HEADER = Buffer.from('4d4d002a00000008', 'hex');
const INLINE_VALUE_BYTES = 4;

const FIELD_TYPES = {
  ascii: { code: 2, byteCount: 1 },
  long: { code: 4, byteCount: 4 },
  rational: { code: 5, byteCount: 8 },
};

const TAGS = {
  ExifIfdPointer: 0x8769,
  GpsIfdPointer: 0x8825,
  DateTimeOriginal: 0x9003,
  GPSLatitudeRef: 1,
  GPSLatitude: 2,
  GPSLongitudeRef: 3,
  GPSLongitude: 4,
};

/** Every directory (IFD) is padded to this size, which makes their offsets constants. */
const DIRECTORY_BYTES = 128;
const ROOT_OFFSET = TIFF_HEADER.length;
const EXIF_OFFSET = ROOT_OFFSET + DIRECTORY_BYTES;
const GPS_OFFSET = EXIF_OFFSET + DIRECTORY_BYTES;

type Field = [tag: keyof typeof TAGS, type: keyof typeof FIELD_TYPES, value: Buffer];

export interface InputFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

function encodeInteger(value: number, byteCount: 2 | 4) {
  const bytes = Buffer.alloc(byteCount);
  bytes.writeUIntBE(value, 0, byteCount);
  return bytes;
}

function encodeText(text: string) {
  return Buffer.from(`${text}\0`, 'ascii');
}

/** Three fractions: decimal degrees, zero minutes and zero seconds. */
function encodeDegrees(degrees: number) {
  const integers = [Math.round(Math.abs(degrees) * 1e6), 1e6, 0, 1, 0, 1];
  return Buffer.concat(integers.map((value) => encodeInteger(value, 4)));
}

/** The field count, 12 bytes per field, an empty link to the next directory, then the long values. */
function encodeDirectory(offset: number, fields: Field[]) {
  const valuesOffset = offset + 2 + fields.length * 12 + 4;
  let values = Buffer.alloc(0);
  const entries = fields.map(([tag, type, value]) => {
    const isInline = value.length <= INLINE_VALUE_BYTES;
    const pointer = encodeInteger(valuesOffset + values.length, 4);
    if (!isInline) values = Buffer.concat([values, value]);
    return Buffer.concat([
      encodeInteger(TAGS[tag], 2),
      encodeInteger(FIELD_TYPES[type].code, 2),
      encodeInteger(value.length / FIELD_TYPES[type].byteCount, 4),
      isInline ? Buffer.concat([value], INLINE_VALUE_BYTES) : pointer,
    ]);
  });
  const parts = [encodeInteger(fields.length, 2), ...entries, encodeInteger(0, 4), values];
  return Buffer.concat(parts, DIRECTORY_BYTES);
}

function createGpsFields({ lat, lon }: Position): Field[] {
  return [
    ['GPSLatitudeRef', 'ascii', encodeText(lat < 0 ? 'S' : 'N')],
    ['GPSLatitude', 'rational', encodeDegrees(lat)],
    ['GPSLongitudeRef', 'ascii', encodeText(lon < 0 ? 'W' : 'E')],
    ['GPSLongitude', 'rational', encodeDegrees(lon)],
  ];
}

/** A sample photo with an EXIF segment. `dateTimeOriginal` has the form "2026:05:31 14:05:00". */
export function createExifPhoto(
  sampleName: string,
  dateTimeOriginal: string,
  position: Position | null,
): InputFile {
  const exif = Buffer.concat([
    encodeText('Exif\0'),
    TIFF_HEADER,
    encodeDirectory(ROOT_OFFSET, [
      ['ExifIfdPointer', 'long', encodeInteger(EXIF_OFFSET, 4)],
      ['GpsIfdPointer', 'long', encodeInteger(GPS_OFFSET, 4)],
    ]),
    encodeDirectory(EXIF_OFFSET, [['DateTimeOriginal', 'ascii', encodeText(dateTimeOriginal)]]),
    encodeDirectory(GPS_OFFSET, position ? createGpsFields(position) : []),
  ]);
  const name = `${sampleName}.jpg`;
  const jpeg = readFileSync(`dev/sample/photos/${name}`);
  const buffer = Buffer.concat([
    jpeg.subarray(0, JPEG_START_BYTES),
    encodeInteger(APP1_MARKER, 2),
    // The length includes its own two bytes.
    encodeInteger(exif.length + 2, 2),
    exif,
    jpeg.subarray(JPEG_START_BYTES),
  ]);
  return { name, mimeType: 'image/jpeg', buffer };
}
