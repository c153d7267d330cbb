import type { Trip } from './trip';

const coordinates = (lat: number, lon: number) => `${lat.toFixed(6)},${lon.toFixed(6)}`;

/** Driving directions in Apple Maps, which starts from the phone's location when given no start. */
export function mapsLink(trip: Trip): string {
  const link = `https://maps.apple.com/?daddr=${coordinates(trip.destLat, trip.destLon)}&dirflg=d`;
  if (trip.originKind === 'current') return link;
  return `${link}&saddr=${coordinates(trip.originLat, trip.originLon)}`;
}
