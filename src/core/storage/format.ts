import { z } from 'zod';

export const FORMAT_VERSION = 1;

/** One stored value: where it is kept, how it is checked, and what a fresh install has. */
export type Format<Value> = { key: string; schema: z.ZodType<Value>; initial: Value };

const envelope = z.object({ version: z.int().positive(), data: z.unknown().optional() });

export function encode(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

export function decode<Value>(
  { schema, initial }: Format<Value>,
  text: string | null,
): { value: Value } | 'newerFormat' {
  if (text === null) return { value: initial };
  const { version, data } = envelope.parse(JSON.parse(text));
  return version > FORMAT_VERSION ? 'newerFormat' : { value: schema.parse(data) };
}
