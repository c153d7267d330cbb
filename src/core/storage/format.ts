import { z } from 'zod';

const FORMAT_VERSION = 2;

/** One stored value: where it is kept, how it is checked, and what a fresh install has. */
export type Format<Value> = {
  key: string;
  schema: z.ZodType<Value>;
  initial: Value;
  /** Turns format 1's data into this format's, before it is checked. */
  fromVersion1?(data: unknown): unknown;
};

const envelope = z.object({ version: z.int().positive(), data: z.unknown().optional() });

export function encode(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

export function decode<Value>(
  { schema, initial, fromVersion1 }: Format<Value>,
  text: string | null,
): { value: Value } | 'newerFormat' {
  if (text === null) return { value: initial };
  const { version, data } = envelope.parse(JSON.parse(text));
  if (version > FORMAT_VERSION) return 'newerFormat';
  return { value: schema.parse(version === 1 && fromVersion1 ? fromVersion1(data) : data) };
}
