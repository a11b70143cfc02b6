import * as v from 'valibot';

/** Parses stored JSON `text` and validates it against `schema`. Returns null if it is absent or corrupt. */
export function parseRecord<Schema extends v.GenericSchema>(
  schema: Schema,
  text: string | null,
): v.InferOutput<Schema> | null {
  if (text === null) return null;
  try {
    return v.parse(schema, JSON.parse(text));
  } catch {
    return null;
  }
}
