import type { Point } from '@/core/geo';

import { pointIn } from './coordinates';

type Pasted = { point: Point; name: string } | { query: string } | 'unreadableLink';

const LINK = /https?:\/\/\S+|\b(?:maps\.|www\.google\.|google\.|goo\.gl)\S*\/\S+/i;
const MAPS_HOST = /^(maps\.apple\.com|(www\.|maps\.)?google(\.[a-z]{2,3}){1,2})$/;

// Where a link can name its place, the surest first.
const PLACE_PARAMETERS = ['daddr', 'destination', 'coordinate', 'query', 'address', 'q'];

/** Reads coordinates, or an Apple or Google Maps link, without opening it. Other text is a query. */
export function readPasted(text: string): Pasted {
  const point = pointIn(text);
  if (point) return { point, name: '' };

  const link = LINK.exec(text)?.[0].replace(/[.,;!?>)\p{Cf}]+$/u, '');
  if (!link) return { query: text };
  const address = /^http/i.test(link) ? link : `https://${link}`;
  return URL.canParse(address) ? readLink(new URL(address)) : 'unreadableLink';
}

function readLink({ hostname, pathname, searchParams }: URL): Pasted {
  if (!MAPS_HOST.test(hostname)) return 'unreadableLink';

  const texts = [placeInPath(pathname), ...PLACE_PARAMETERS.map((name) => searchParams.get(name))]
    .map((text) => text?.trim() ?? '')
    .filter((text) => text !== '' && !text.startsWith('place_id:'));
  const words = texts.filter((text) => !pointIn(text));
  // In Apple's links `ll` is the place. In Google's it is only the map's centre.
  const ll = hostname === 'maps.apple.com' || words.length === 0 ? searchParams.get('ll') : null;
  const point = markerInPath(pathname) ?? [...texts, ll ?? ''].map(pointIn).find(Boolean);

  if (point) return { point, name: searchParams.get('name') ?? words.at(-1) ?? '' };
  if (words[0]) return { query: words[0] };
  return 'unreadableLink';
}

/** Google's /maps/place/Name, /maps/search/Name, or the last stop of /maps/dir/From/To. */
function placeInPath(pathname: string): string | null {
  const stops = /\/maps\/(?:place|search|dir)\/(.*?)(?:\/@|\/data=|$)/.exec(pathname)?.[1] ?? '';
  const last = stops.split('/').filter(Boolean).at(-1) ?? '';
  return new URLSearchParams(`stop=${last.replace(/&/g, '%26')}`).get('stop');
}

/** Google writes the place's own point as !3d…!4d…. The one after @ is only the map's centre. */
function markerInPath(pathname: string): Point | null {
  const marker = [...pathname.matchAll(/!3d([-\d.]+)!4d([-\d.]+)/g)].at(-1);
  return marker ? pointIn(`${marker[1]},${marker[2]}`) : null;
}
