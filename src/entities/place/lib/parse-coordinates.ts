import type { Coordinates } from '@/shared/api';

export type CoordinatesParseResult = { coordinates: Coordinates } | { errorMessage: string };

type Hemisphere = 'N' | 'S' | 'E' | 'W';

/** One half of a position as typed: degrees, then optionally minutes and seconds. */
type Angle = { numbers: string[]; hemisphere?: Hemisphere };

const MAX_INPUT_LENGTH = 2000;
const AUSTRALIA_BOUNDS = { south: -44, north: -10, west: 112, east: 154 };

const MESSAGES = {
  unreadable: 'Enter a latitude and a longitude, such as -31.957, 151.426.',
  oneAngle: 'That is only half of a position. Enter both the latitude and the longitude.',
  shortLink:
    'A short link holds no position. Open it in your maps app and copy the coordinates instead.',
  linkWithoutPosition:
    'That link holds no position. Press and hold the spot in your maps app and copy its coordinates.',
  directionsLink: 'That link is a route with several places. Copy the link of just one of them.',
  gridReference:
    'That looks like a UTM or MGA grid reference. Enter latitude and longitude instead.',
  sixtyOrMore: 'Minutes and seconds must be less than 60.',
  misplacedFraction:
    'Only the last of the degrees, minutes and seconds can have decimals. Check for a stray space or full stop.',
  sameAxis: 'One number needs S for the latitude, and the other E for the longitude.',
  outsideAustralia: 'That position is outside Australia. Check the numbers, and any N, S, E or W.',
};

const NUMBER = String.raw`-?\d+(?:\.\d+)?`;
/** In order of precedence: `@` is the centre of the viewport, so a marked place comes first. */
const LINK_PATTERNS = [
  new RegExp(`.*!3d(${NUMBER})!4d(${NUMBER})`),
  new RegExp(
    `[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?(${NUMBER})[,+ ]+(${NUMBER})(?![\\w°]|\\.\\d)`,
  ),
  new RegExp(`/(?:place|search)/(${NUMBER}),[+ ]*(${NUMBER})`),
  new RegExp(`(?:^geo:|[?&]ll=|/@)(${NUMBER}),(${NUMBER})`),
];

function checkBounds(lat: number, lng: number): CoordinatesParseResult {
  const { south, north, west, east } = AUSTRALIA_BOUNDS;
  const isInside = lat >= south && lat <= north && lng >= west && lng <= east;
  if (!isInside) return { errorMessage: MESSAGES.outsideAustralia };
  return { coordinates: { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) } };
}

function parseLink(link: string): CoordinatesParseResult {
  if (/goo\.gl\/|maps\.apple\/p\//.test(link)) return { errorMessage: MESSAGES.shortLink };
  if (/\/maps\/dir\/[^?]/.test(link)) return { errorMessage: MESSAGES.directionsLink };
  const unescapedLink = link
    .replace(/%2C/gi, ',')
    .replace(/%2[0B]/gi, ' ')
    .replace(/%21/g, '!');
  const match = LINK_PATTERNS.map((pattern) => pattern.exec(unescapedLink)).find(Boolean);
  if (!match) return { errorMessage: MESSAGES.linkWithoutPosition };
  return checkBounds(Number(match[1]), Number(match[2]));
}

/** Reduces `input` to numbers, hemisphere letters, commas and spaces. */
function normaliseText(input: string): string {
  const text = input
    .replace(/(\d)\s*m\s*(\d[\d.]*)s/g, '$1 $2 ')
    .toUpperCase()
    .replace(/[-−‐‑‒–—]\s*/g, ' -')
    .replace(/\b(NORTH|SOUTH|EAST|WEST)\b/g, (word) => word.charAt(0))
    .replace(/\b(LAT(ITUDE)?|LONG?(ITUDE)?|LNG|GPS)\b\.?/g, ' ')
    .replace(/DEG(REES)?|MIN(UTES)?|SEC(ONDS)?|[DM°º˚'′’‘`´"″”“:=+()[\]]|\.$/g, ' ');
  const hasDecimalCommas = !text.includes('.') && text.match(/\d+,\d+/g)?.length === 2;
  return (hasDecimalCommas ? text.replace(/(\d+),(\d+)/g, '$1.$2') : text).replace(/[;/|]/g, ',');
}

function isHemisphere(token: string | undefined): token is Hemisphere {
  return token === 'N' || token === 'S' || token === 'E' || token === 'W';
}

/** Splits `tokens` at commas, at hemisphere letters and before a longitude's degrees. */
function groupAngles(tokens: string[]): Angle[] {
  const hasLeadingLetters = isHemisphere(tokens[0]);
  let angle: Angle = { numbers: [] };
  const angles = [angle];
  const startAngle = (): void => {
    if (angle.numbers.length === 0) return;
    angle = { numbers: [] };
    angles.push(angle);
  };
  for (const token of tokens) {
    if (token === ',') {
      startAngle();
    } else if (isHemisphere(token)) {
      if (hasLeadingLetters) startAngle();
      angle.hemisphere = token;
      if (!hasLeadingLetters) startAngle();
    } else {
      if (tokens.length === 2 || token.startsWith('-') || Number(token) >= 100) startAngle();
      angle.numbers.push(token);
    }
  }
  return angles.filter(({ numbers }) => numbers.length > 0);
}

function findAngleError({ numbers }: Angle): string | undefined {
  if (numbers.length > 3) return MESSAGES.unreadable;
  if (numbers.slice(0, -1).some((text) => text.includes('.'))) return MESSAGES.misplacedFraction;
  if (numbers.slice(1).some((text) => Number(text) >= 60)) return MESSAGES.sixtyOrMore;
  return undefined;
}

function computeMagnitude({ numbers }: Angle): number {
  return numbers.reduce((sum, text, index) => sum + Math.abs(Number(text)) / 60 ** index, 0);
}

function isLongitude(angle: Angle): boolean {
  if (angle.hemisphere) return angle.hemisphere === 'E' || angle.hemisphere === 'W';
  return computeMagnitude(angle) > 90;
}

function resolveAngles(angles: Angle[]): CoordinatesParseResult {
  const longitude = angles.find(isLongitude);
  const latitude = angles.find((angle) => !isLongitude(angle));
  if (!latitude || !longitude) {
    const hasLetters = angles.every((angle) => angle.hemisphere);
    return { errorMessage: hasLetters ? MESSAGES.sameAxis : MESSAGES.outsideAustralia };
  }
  // All of Australia is south of the equator, so guidebooks often omit the latitude's sign.
  const latitudeSign = latitude.hemisphere === 'N' ? 1 : -1;
  const isWest = longitude.hemisphere === 'W' || Number(longitude.numbers[0]) < 0;
  return checkBounds(
    latitudeSign * computeMagnitude(latitude),
    (isWest ? -1 : 1) * computeMagnitude(longitude),
  );
}

/**
 * Parses a position in Australia from decimal degrees, degrees and minutes, degrees, minutes and
 * seconds, or a map link. Either axis may come first, because their Australian ranges are disjoint.
 */
export function parseCoordinates(input: string): CoordinatesParseResult {
  if (input.length > MAX_INPUT_LENGTH) return { errorMessage: MESSAGES.unreadable };
  const link = /(?:https?:\/\/|geo:|www\.|maps\.|google\.|goo\.gl)\S+/i.exec(input)?.[0];
  if (link) return parseLink(link);
  if (/(^|[^\d.,])\d{6}\D+\d{7}(?!\d)/.test(input)) return { errorMessage: MESSAGES.gridReference };

  const text = normaliseText(input.trim());
  const tokenPattern = new RegExp(`${NUMBER}|[NSEW,]`, 'g');
  if (text.replace(tokenPattern, '').trim() !== '') return { errorMessage: MESSAGES.unreadable };

  const angles = groupAngles(text.match(tokenPattern) ?? []);
  if (angles.length === 1 && angles[0] && angles[0].numbers.length <= 3) {
    return { errorMessage: MESSAGES.oneAngle };
  }
  if (angles.length !== 2) return { errorMessage: MESSAGES.unreadable };
  const errorMessage = angles.map(findAngleError).find(Boolean);
  return errorMessage ? { errorMessage } : resolveAngles(angles);
}

/** Returns true when `input` is a link or has a degree sign or decimals, unlike any place name. */
export function resemblesCoordinates(input: string): boolean {
  return /https?:\/\/|°|\d\.\d{2}/.test(input);
}
