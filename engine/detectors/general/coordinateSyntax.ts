import { Confidence, type ConfidenceLevel } from '@/engine/confidence';
import { parseQueryParameters } from '@/engine/shared/members/queryParameters';

/** Degrees as written, which may be out of range, with the confidence that the notation gives. */
export type Position = {
  latitude: number;
  longitude: number;
  confidence: ConfidenceLevel;
  altitude?: string;
  uncertainty?: string;
  query?: string;
};

/** A number, or the capture group that holds one. */
type Degrees = number | string | undefined;

const NUMBER = String.raw`([+-]?\d{1,5}(?:\.\d{1,20})?)`;
const DECIMAL = String.raw`([+-]?\d{1,3}\.\d{1,20})`;
const GEO_URI_PATTERN = new RegExp(`^geo:${NUMBER}, ?${NUMBER}(?:,${NUMBER})?(;[^?]*)?([?].*)?$`, 'i');
/** Android puts the position of a labeled place in the query: `geo:0,0?q=48.85,2.29(Name)`. */
const GEO_QUERY_PREFIX = /^geo:0,0\?q=([\d.+-]+,[\d.+-]+)(?:\((.*)\))?$/i;
/** ISO 6709, as in the metadata of a video: `+48.8577+002.2950+035.000/`. */
const ISO_6709_PATTERN = /^([+-]\d\d(?:\.\d+)?)([+-]\d{3}(?:\.\d+)?)([+-]\d+(?:\.\d+)?)?\/$/;
const WKT_POINT_PATTERN = new RegExp(String.raw`^POINT ?\(${NUMBER} ${NUMBER}\)$`, 'i');
const LABELED_PATTERN = new RegExp(
  String.raw`^lat(?:itude)?[:= ]{1,3}${NUMBER}[,;\s]{1,3}(?:lng|lon|long|longitude)[:= ]{1,3}${NUMBER}$`,
  'i',
);
/** Also with the `@` and zoom level of a Google Maps address. */
const DECIMAL_PAIR_PATTERN = new RegExp(String.raw`^@?${DECIMAL}[,;\s]{1,4}${DECIMAL}(?:,[\d.]{1,5}z)?$`);
/** Decimal commas, which need four decimals to differ from thousands separators. */
const DECIMAL_COMMA_PAIR_PATTERN = /^(-?\d{1,2}),(\d{4,20})[,;]? (-?\d{1,3}),(\d{4,20})$/;

const ANGLE = String.raw`([\d.°'": ]{1,40})`;
const HEMISPHERE_SUFFIX_PATTERN = new RegExp(`^${ANGLE}([NSEW])[,;/]?${ANGLE}([NSEW])$`);
const HEMISPHERE_PREFIX_PATTERN = new RegExp(`^([NSEW])${ANGLE}(?:[,;/] ?)?([NSEW])${ANGLE}$`);
const SIGNED_ANGLES_PATTERN = /^([+-]?)([\d.]+°[\d.'" ]*)[,; ] ?([+-]?)([\d.]+°[\d.'" ]*)$/;

function normalizeSymbols(text: string): string {
  return text
    .replace(/[º˚]| ?deg/g, '°')
    .replace(/[″”“]|''|′′/g, '"')
    .replace(/[′’‘]/g, "'")
    .replaceAll('−', '-')
    .replace(DECIMAL_COMMA_PAIR_PATTERN, '$1.$2 $3.$4');
}

/** Reads degrees with optional minutes and seconds. NaN if `text` is malformed. */
function parseAngle(text: string, isNegative: boolean): number {
  const parts = (text.match(/[\d.]+/g) ?? []).map(Number);
  const [degrees = NaN, minutes = 0, seconds = 0] = parts;
  if (parts.length > 3 || minutes >= 60 || seconds > 60) return NaN;
  return (degrees + minutes / 60 + seconds / 3600) * (isNegative ? -1 : 1);
}

function createPosition(latitude: Degrees, longitude: Degrees, confidence: ConfidenceLevel): Position {
  return { latitude: Number(latitude), longitude: Number(longitude), confidence };
}

function parseGeoUri(text: string): Position | null {
  const match = GEO_URI_PATTERN.exec(text.replace(GEO_QUERY_PREFIX, 'geo:$1?q=$2'));
  if (match === null) return null;
  const [, latitude, longitude, altitude, parameters = '', queryText = ''] = match;
  return {
    ...createPosition(latitude, longitude, Confidence.certain),
    altitude,
    uncertainty: /;u=([\d.]+)/i.exec(parameters)?.[1],
    query: parseQueryParameters(queryText).find(({ name }) => name === 'q')?.value,
  };
}

function parseDecimalDegrees(text: string): Position | null {
  const match = ISO_6709_PATTERN.exec(text) ?? LABELED_PATTERN.exec(text);
  if (match) return { ...createPosition(match[1], match[2], Confidence.certain), altitude: match[3] };
  const point = WKT_POINT_PATTERN.exec(text);
  if (point) return createPosition(point[2], point[1], Confidence.likely);
  const pair = DECIMAL_PAIR_PATTERN.exec(text);
  if (pair === null) return null;
  // Two numbers with few decimals are as often prices or sizes.
  return createPosition(pair[1], pair[2], /\.\d{4}/.test(text) ? Confidence.likely : Confidence.possible);
}

function parseHemispheres(text: string): Position | null {
  const [, firstAngle, firstHemisphere = '', secondAngle = '', secondHemisphere = ''] =
    HEMISPHERE_SUFFIX_PATTERN.exec(text.replace(HEMISPHERE_PREFIX_PATTERN, '$2$1$4$3')) ?? [];
  if (firstAngle === undefined || !/[.°:]|\d \d/.test(text)) return null;
  const isLatitudeFirst = 'NS'.includes(firstHemisphere);
  if (isLatitudeFirst === 'NS'.includes(secondHemisphere)) return null;
  const first = parseAngle(firstAngle, 'SW'.includes(firstHemisphere));
  const second = parseAngle(secondAngle, 'SW'.includes(secondHemisphere));
  return isLatitudeFirst
    ? createPosition(first, second, Confidence.certain)
    : createPosition(second, first, Confidence.certain);
}

function parseSignedAngles(text: string): Position | null {
  const [, latitudeSign, latitude, longitudeSign, longitude] = SIGNED_ANGLES_PATTERN.exec(text) ?? [];
  if (latitude === undefined || longitude === undefined) return null;
  return createPosition(
    parseAngle(latitude, latitudeSign === '-'),
    parseAngle(longitude, longitudeSign === '-'),
    /['.]/.test(text) ? Confidence.likely : Confidence.possible,
  );
}

/** Parses a latitude and longitude in any supported notation. The caller bounds the length of `text`. */
export function parsePosition(text: string): Position | null {
  const plainText = normalizeSymbols(text);
  const position =
    parseGeoUri(text) ??
    parseDecimalDegrees(plainText) ??
    parseHemispheres(plainText) ??
    parseSignedAngles(plainText);
  return position && !Number.isNaN(position.latitude + position.longitude) ? position : null;
}
