/** A time of day as written. `offsetMinutes` is null if the text states no offset from UTC. */
export type ClockTime = {
  hour: number;
  minute: number;
  second: number;
  fraction: string;
  offsetMinutes: number | null;
  /** The zone abbreviation that gave `offsetMinutes`, if several zones share it. */
  ambiguousZone?: string;
};

type Zone = Pick<ClockTime, 'offsetMinutes' | 'ambiguousZone'>;

const CLOCK_PATTERN = /^(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,](\d{1,12}))?)?(?: ?([AP])M)? ?/i;
/** Go and `git log` may print the zone's abbreviation after the offset. */
const OFFSET_PATTERN = /^(?:UTC|GMT)?([+−-])([01]?\d|2[0-3])(?::?([0-5]\d))?(?: [A-Z]{2,5})?$/;
/** An RFC 5322 comment, an RFC 9557 zone name, or Go's monotonic clock reading. */
const ZONE_ANNOTATION = / ?(?:\([\w +-]{1,50}\)|\[[\w/+-]{1,50}\]|m=[+-][\d.]{1,30})$/;

// prettier-ignore
const OFFSET_HOURS_BY_ZONE = new Map(Object.entries({
  Z: 0, UT: 0, UTC: 0, GMT: 0, WET: 0, WEST: 1, BST: 1, CET: 1, CEST: 2, EET: 2, EEST: 3, MSK: 3,
  IST: 5.5, HKT: 8, SGT: 8, JST: 9, KST: 9, AEST: 10, AEDT: 11, NZST: 12, NZDT: 13,
  EDT: -4, EST: -5, CDT: -5, CST: -6, MDT: -6, MST: -7, PDT: -7, PST: -8, AKDT: -8, AKST: -9, HST: -10,
}));
const AMBIGUOUS_ZONES = ['CST', 'IST'];

function parseZone(text: string): Zone | null {
  if (text === '') return { offsetMinutes: null };
  const zone = text.replace(ZONE_ANNOTATION, '').toUpperCase();
  const offsetHours = OFFSET_HOURS_BY_ZONE.get(zone);
  if (offsetHours !== undefined) {
    return { offsetMinutes: offsetHours * 60, ambiguousZone: AMBIGUOUS_ZONES.find((name) => name === zone) };
  }
  const [, sign, hours, minutes = '0'] = OFFSET_PATTERN.exec(zone) ?? [];
  if (sign === undefined) return null;
  return { offsetMinutes: (sign === '+' ? 1 : -1) * (Number(hours) * 60 + Number(minutes)) };
}

function convertTo24Hours(hour: number, meridiem: string | undefined): number {
  if (meridiem === undefined || hour > 12) return hour;
  return (hour % 12) + (meridiem.toUpperCase() === 'P' ? 12 : 0);
}

/** Parses "14:05", "2:05:09 PM EST" or "14:05:09.25+01:00". It does not check the ranges of the components. */
export function parseClockTime(text: string): ClockTime | null {
  const match = CLOCK_PATTERN.exec(text);
  const zone = match && parseZone(text.slice(match[0].length));
  if (!zone) return null;
  const [, hour, minute, second = '0', fraction = '', meridiem] = match;
  return {
    hour: convertTo24Hours(Number(hour), meridiem),
    minute: Number(minute),
    second: Number(second),
    fraction,
    ...zone,
  };
}

/** "UTC+05:30". */
export function formatOffset(offsetMinutes: number): string {
  const hours = String(Math.floor(Math.abs(offsetMinutes) / 60)).padStart(2, '0');
  const minutes = String(Math.abs(offsetMinutes) % 60).padStart(2, '0');
  return `UTC${offsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}
