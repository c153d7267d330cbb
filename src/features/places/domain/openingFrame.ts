import { spanAround, toPoint, type LatLon, type Point } from '@/core/geo';

const NEIGHBOURHOOD_M = 1_200;
const REGION_M = 250_000;
const WORLD = spanAround({ lat: 25, lon: 10 }, 5_000_000);

/** A main city of each region where one of the app's languages is widely spoken. */
// prettier-ignore
const REGION_CENTRES: Record<string, LatLon> = {
  AE: [25.2, 55.3], AO: [-8.8, 13.2], AR: [-34.6, -58.4], AT: [48.2, 16.4], AU: [-33.9, 151.2],
  BE: [50.8, 4.4], BG: [42.7, 23.3], BR: [-23.6, -46.6], CA: [43.7, -79.4], CH: [47.4, 8.5],
  CL: [-33.4, -70.7], CN: [31.2, 121.5], CO: [4.7, -74.1], CZ: [50.1, 14.4], DE: [52.5, 13.4],
  DK: [55.7, 12.6], EG: [30.0, 31.2], ES: [40.4, -3.7], FI: [60.2, 24.9], FR: [48.9, 2.4],
  GB: [51.5, -0.1], GR: [38.0, 23.7], HK: [22.3, 114.2], HR: [45.8, 16.0], HU: [47.5, 19.0],
  ID: [-6.2, 106.8], IE: [53.3, -6.3], IL: [32.1, 34.8], IN: [28.6, 77.2], IT: [41.9, 12.5],
  JP: [35.7, 139.7], KR: [37.6, 127.0], MA: [33.6, -7.6], MX: [19.4, -99.1], MY: [3.1, 101.7],
  NG: [6.5, 3.4], NL: [52.4, 4.9], NO: [59.9, 10.8], NZ: [-36.8, 174.8], PE: [-12.0, -77.0],
  PH: [14.6, 121.0], PL: [52.2, 21.0], PT: [38.7, -9.1], RO: [44.4, 26.1], RU: [55.8, 37.6],
  SA: [24.7, 46.7], SE: [59.3, 18.1], SG: [1.4, 103.8], SI: [46.1, 14.5], SK: [48.1, 17.1],
  TH: [13.8, 100.5], TR: [41.0, 29.0], TW: [25.0, 121.6], UA: [50.5, 30.5], US: [40.7, -74.0],
  VN: [10.8, 106.7], ZA: [-26.2, 28.0],
};

/** What a map shows before anything is picked. It is only a view: no route starts from it. */
export function openingFrame(driver: Point | null, regionCode: string | null): Point[] {
  if (driver) return spanAround(driver, NEIGHBOURHOOD_M);
  const centre = REGION_CENTRES[regionCode ?? ''];
  return centre ? spanAround(toPoint(centre), REGION_M) : WORLD;
}
