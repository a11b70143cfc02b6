import { Confidence } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { createField, createInspectableField } from '@/engine/shared/fields';
import { createError } from '@/engine/shared/notices';
import { compact } from '@/utils/compact';
import { parsePosition, type Position } from './coordinateSyntax';

const MAX_LENGTH = 300;
const START_PATTERN = /^(?:[@+−-]?\d{1,3}[.,°º˚: NSEW+-]|@-|[NSEW] ?\d|geo:|lat|point)/i;
const TENTHS_OF_SECOND_PER_DEGREE = 36_000;

/** Seven decimals resolve about one centimeter. */
function formatDecimal(degrees: number, maxDecimalCount = 7): string {
  return degrees.toFixed(maxDecimalCount).replace(/\.?0{1,7}$/, '');
}

function getHemisphere(degrees: number, hemispheres: 'NS' | 'EW'): string {
  return hemispheres.charAt(degrees < 0 ? 1 : 0);
}

/** Rounds before it divides, so that 59.96 seconds carry into the minutes. */
function formatDms(degrees: number, hemispheres: 'NS' | 'EW'): string {
  const tenths = Math.round(Math.abs(degrees) * TENTHS_OF_SECOND_PER_DEGREE);
  const wholeDegrees = Math.floor(tenths / TENTHS_OF_SECOND_PER_DEGREE);
  const minutes = Math.floor(tenths / 600) % 60;
  return `${wholeDegrees}°${minutes}'${(tenths % 600) / 10}"${getHemisphere(degrees, hemispheres)}`;
}

function formatShortAngle(degrees: number, hemispheres: 'NS' | 'EW'): string {
  return `${formatDecimal(Math.abs(degrees), 4)}° ${getHemisphere(degrees, hemispheres)}`;
}

function findRangeFault({ latitude, longitude }: Position): string | null {
  if (Math.abs(latitude) > 90) return 'Latitude must be between −90 and 90';
  return Math.abs(longitude) > 180 ? 'Longitude must be between −180 and 180' : null;
}

function detectCoordinates(value: InputValue): Detection | null {
  if (typeof value !== 'string' || value.length > MAX_LENGTH || !START_PATTERN.test(value)) return null;
  const position = parsePosition(value);
  if (position === null) return null;

  const { confidence, altitude, uncertainty, query } = position;
  // Android writes a search for a place at the position 0,0.
  if (query && position.latitude === 0 && position.longitude === 0) {
    return {
      confidence,
      headline: query,
      details: ['place search'],
      fields: compact([createInspectableField('Place', query)]),
    };
  }
  const latitude = formatDecimal(position.latitude);
  const longitude = formatDecimal(position.longitude);
  const axisFields = compact([createField('Latitude', latitude), createField('Longitude', longitude)]);
  const fault = findRangeFault(position);
  if (fault !== null) {
    if (confidence !== Confidence.certain) return null;
    return { confidence, verdict: createError('Out of range'), headline: fault, fields: axisFields };
  }
  return {
    confidence,
    headline: `${formatShortAngle(position.latitude, 'NS')}, ${formatShortAngle(position.longitude, 'EW')}`,
    fields: compact([
      createField('Decimal degrees', `${latitude}, ${longitude}`),
      createField(
        'Degrees, minutes, seconds',
        `${formatDms(position.latitude, 'NS')} ${formatDms(position.longitude, 'EW')}`,
      ),
      ...axisFields,
      createField('Altitude', altitude && `${Number(altitude)} m`),
      createField('Uncertainty', uncertainty && `${uncertainty} m`),
      createInspectableField('Place', query),
      createField('Geo URI', `geo:${latitude},${longitude}`),
    ]),
  };
}

export const coordinatesDetector: Detector<'coordinates'> = {
  kind: 'coordinates',
  label: 'Coordinates',
  supersedes: ['url', 'key-value', 'yaml'],
  detect: detectCoordinates,
};
