type BytePart = Uint8Array | readonly number[] | string;

/** A string stands for its ASCII bytes. */
export function concatBytes(...parts: BytePart[]) {
  return Uint8Array.from(
    parts.flatMap((part) =>
      typeof part === 'string' ? [...part].map((character) => character.charCodeAt(0)) : [...part],
    ),
  );
}

export function encodeUint(value: number, byteCount: number, isLittleEndian = false) {
  const bytes = Array.from({ length: byteCount }, (_, index) => (value >>> (8 * index)) & 0xff);
  return isLittleEndian ? bytes : bytes.reverse();
}
