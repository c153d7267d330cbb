import { z } from 'zod';

const FORMAT_VERSION = 2;

/** Gives a part of a schema a fallback, so that one bad field or record does not cost the rest. */
export type OrElse = <Value>(part: z.ZodType<Value>, fallback: NoInfer<Value>) => z.ZodType<Value>;

/** One stored value: where it is kept, how it is checked, and what a fresh install has. */
export type Format<Value> = {
  key: string;
  schema(orElse: OrElse): z.ZodType<Value>;
  initial: Value;
  /** Turns format 1's data into this format's, before it is checked. */
  fromVersion1?(data: unknown): unknown;
};

/** `damage` is why something in the text was lost, or null if nothing was. */
type Decoded<Value> = { value: Value; damage: unknown };

const envelope = z.object({ version: z.int().positive(), data: z.unknown().optional() });

export function encode(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

export function decode<Value>(
  { schema, initial, fromVersion1 }: Format<Value>,
  text: string | null,
): Decoded<Value> | 'newerFormat' {
  if (text === null) return { value: initial, damage: null };

  let damage: unknown = null;
  const orElse: OrElse = (part, fallback) =>
    part.catch(({ value, error }) => {
      // A field that is absent has lost nothing.
      if (value !== undefined) damage = error;
      return fallback;
    });

  try {
    const { version, data } = envelope.parse(JSON.parse(text));
    if (version > FORMAT_VERSION) return 'newerFormat';
    const value = schema(orElse).parse(version === 1 && fromVersion1 ? fromVersion1(data) : data);
    return { value, damage };
  } catch (error) {
    return { value: initial, damage: error };
  }
}

/** Checks record by record, and leaves out any that is bad. */
export function listOf<Item>(item: z.ZodType<Item>, orElse: OrElse): z.ZodType<Item[]> {
  return z
    .array(orElse(item.nullable(), null))
    .transform((items) => items.filter((kept) => kept !== null));
}
