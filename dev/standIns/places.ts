import type { Point } from '@/core/geo';
import type { MapPlace } from '@/core/services/routeService';

export const DRIVER_POSITION: Point = { lat: 34.0622, lon: -118.3551 };

function place(
  name: string,
  address: string,
  lat: number,
  lon: number,
  timeZone = 'America/Los_Angeles',
): MapPlace {
  return { name, address, lat, lon, timeZone };
}

export const KNOWN_PLACES = {
  station: place('Union Station', '800 N Alameda St', 34.0562, -118.2365),
  observatory: place('Griffith Observatory', '2800 E Observatory Rd', 34.1184, -118.3004),
  airport: place('Los Angeles International Airport', '1 World Way', 33.9416, -118.4085),
  pier: place('Santa Monica Pier', '200 Santa Monica Pier', 34.0094, -118.4973),
  museum: place('Getty Center', '1200 Getty Center Dr', 34.078, -118.4741),
  stadium: place('Dodger Stadium', '1000 Vin Scully Ave', 34.0739, -118.24),
  library: place('Central Library', '630 W 5th St', 34.0504, -118.2551),
  bowl: place('Hollywood Bowl', '2301 N Highland Ave', 34.1122, -118.3391),
  market: place('Grand Central Market', '317 S Broadway', 34.0508, -118.2489),
  phoenix: place(
    'Phoenix Sky Harbor Airport',
    '3400 E Sky Harbor Blvd',
    33.4352,
    -112.0101,
    'America/Phoenix',
  ),
  atlanta: place(
    'Hartsfield-Jackson Atlanta International Airport',
    '6000 N Terminal Pkwy',
    33.6407,
    -84.4277,
    'America/New_York',
  ),
  tokyo: place('東京駅', '千代田区丸の内1丁目', 35.6812, 139.7671, 'Asia/Tokyo'),
};
