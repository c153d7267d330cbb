import type { Point } from '@/core/geo';

const DECIMAL = String.raw`([-+]?\d{1,3}[.,]\d+)°?\s*`;
const PAIR = new RegExp(String.raw`^\(?${DECIMAL}([NS])?[,;\s]+${DECIMAL}([EW])?[).]*$`, 'i');
const DEGREES_MINUTES_SECONDS = /(\d{1,3})°\s*(\d{1,2})['’′]\s*(\d{1,2}(?:\.\d+)?)["”″]/g;

/** Reads "34.1184, -118.3004" and the other ways that maps apps write a point. */
export function pointIn(text: string): Point | null {
  const decimal = text
    .replace(/\p{Cf}/gu, '')
    .replace(/\u2212/g, '-')
    .replace(DEGREES_MINUTES_SECONDS, (_all, degrees, minutes, seconds) =>
      (Number(degrees) + minutes / 60 + seconds / 3600).toFixed(6),
    );
  const match = PAIR.exec(decimal.trim());
  if (!match) return null;

  const point = { lat: signed(match[1], match[2]), lon: signed(match[3], match[4]) };
  return Math.abs(point.lat) <= 90 && Math.abs(point.lon) <= 180 ? point : null;
}

function signed(digits = '', side = ''): number {
  const degrees = Number(digits.replace(',', '.'));
  return /[SW]/i.test(side) ? -degrees : degrees;
}
