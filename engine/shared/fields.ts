import { toHex } from '@exodus/bytes/hex.js';
import type { Field } from '@/types/field';

type OptionalValue = string | number | bigint | null | undefined;

/** A field for a fact that needs no further decoding. Null if `value` is absent or empty. */
export function createField(
  label: string,
  value: OptionalValue,
  attributes: Partial<Field> = {},
): Field | null {
  if (value === null || value === undefined || value === '') return null;
  return { label, value: String(value), inspectable: false, ...attributes };
}

/** A field that offers "Inspect this". Null if `value` is absent or empty. */
export function createInspectableField(
  label: string,
  value: OptionalValue,
  attributes: Partial<Field> = {},
): Field | null {
  return createField(label, value, { inspectable: true, ...attributes });
}

/** A field that screens mask until it is revealed. Null if `value` is absent or empty. */
export function createSecretField(label: string, value: OptionalValue): Field | null {
  return createInspectableField(label, value, { isSecret: true });
}

/** A field that screens show as a hex view. Null if `bytes` is empty. */
export function createBytesField(
  label: string,
  bytes: Uint8Array,
  attributes: Partial<Field> = {},
): Field | null {
  return createInspectableField(label, toHex(bytes), { format: 'bytes', ...attributes });
}
