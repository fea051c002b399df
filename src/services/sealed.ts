import hash from '@emotion/hash';

/**
 * A stored value is `<checksum> <JSON>`, and the JSON names its format. The checksum finds damage that
 * still parses, at far less cost at launch than checking every field.
 */
export function seal(format: number, value: unknown) {
  const json = JSON.stringify({ format, value });
  return `${hash(json)} ${json}`;
}

/** Undefined when the text is missing, damaged or of another format. */
export function unseal<Value>(format: number, text: string | null): Value | undefined {
  const json = text?.slice(text.indexOf(' ') + 1);
  if (!json || text !== `${hash(json)} ${json}`) return undefined;
  const sealed = JSON.parse(json) as { format: number; value: Value };
  return sealed.format === format ? sealed.value : undefined;
}
