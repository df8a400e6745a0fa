import type { Occurrence } from '../occurrence';
import { type FileFormat, formatDecimal, formatIsoTime } from './fileFormat';

/** XML 1.0 cannot represent these characters, not even as references. */
const FORBIDDEN_CHARACTERS = /[^\t\n\r\u0020-\uFFFD]/g;

/** GPX 1.1 with one waypoint for each sighting. */
export function createGpxFormat(unidentifiedName: string): FileFormat {
  return {
    extension: 'gpx',
    mimeType: 'application/gpx+xml',
    header:
      '<?xml version="1.0" encoding="UTF-8"?>\n' +
      '<gpx version="1.1" creator="Dryas" xmlns="http://www.topografix.com/GPX/1/1">\n',
    formatPage: (occurrences) =>
      occurrences.map((occurrence) => formatWaypoint(occurrence, unidentifiedName)).join(''),
    footer: '</gpx>\n',
  };
}

function formatWaypoint(occurrence: Occurrence, unidentifiedName: string): string {
  const { lat, lon, accuracyM, precision, individualCount, note, vernacularName } = occurrence;
  const scientificName = occurrence.taxonPath.at(-1)?.name;
  const descriptionLines = [
    scientificName,
    occurrence.observedAt.replace('T', ' '),
    individualCount && `× ${individualCount}`,
    precision === 'grid' && `± ${accuracyM} m`,
    note,
  ];
  const elements = [
    formatElement('time', formatUtcTime(occurrence)),
    formatElement('name', vernacularName || scientificName || unidentifiedName),
    formatElement('desc', descriptionLines.filter(Boolean).join('\n')),
  ];
  // The GPX schema excludes longitude 180, which is the same meridian as -180.
  const lonText = formatDecimal(lon).replace(/^180$/, '-180');
  return `  <wpt lat="${formatDecimal(lat)}" lon="${lonText}">\n${elements.join('')}  </wpt>\n`;
}

/** GPX times are UTC, so a sighting without a time of day or a UTC offset has none. */
function formatUtcTime(occurrence: Occurrence): string {
  const isoTime = formatIsoTime(occurrence);
  return isoTime === occurrence.observedAt ? '' : new Date(isoTime).toISOString();
}

function formatElement(tagName: string, text: string): string {
  if (text === '') return '';
  const escapedText = text
    .replace(FORBIDDEN_CHARACTERS, '')
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;');
  return `    <${tagName}>${escapedText}</${tagName}>\n`;
}
