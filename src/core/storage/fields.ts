import { z } from 'zod';

export const instant = z.iso.datetime().transform((text) => new Date(text));
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
export const point = z.object({ lat: latitude, lon: longitude });
export const clockTime = z.object({ hour: z.int().min(0).max(23), minute: z.int().min(0).max(59) });
export const weekdays = z.array(z.int().min(0).max(6));
