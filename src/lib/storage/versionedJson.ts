import { z } from 'zod';

const SCHEMA_VERSION = 1;

const versionSchema = z.object({ schemaVersion: z.int().positive() });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function serializeVersioned(fields: object): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...fields });
}

/**
 * Returns undefined when `text` is null, is not JSON or does not match `schema`.
 * Throws for a value from a later release, so that callers do not overwrite it as corrupt.
 */
export function parseVersioned<Value>(
  text: string | null,
  schema: z.ZodType<Value>,
): Value | undefined {
  const json = text === null ? undefined : parseJson(text);
  const version = versionSchema.safeParse(json).data?.schemaVersion;
  if (version === undefined) return undefined;
  if (version > SCHEMA_VERSION) {
    throw new RangeError(`schemaVersion ${version} is newer than the supported ${SCHEMA_VERSION}`);
  }
  return schema.safeParse(json).data;
}
