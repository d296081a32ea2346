/** The versioned envelope around every stored JSON value. See docs/sync.md. */

const FORMAT_VERSION = 1;

export function serializeValue(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** Throws when `value` is malformed or has an unknown version. */
export function parseValue<Data>(value: string): Data {
  const envelope = JSON.parse(value) as { version: unknown; data: Data };
  if (envelope.version !== FORMAT_VERSION) {
    throw new Error(`Unsupported storage format version ${String(envelope.version)}`);
  }
  return envelope.data;
}
