import { v5 as hashToUuid } from 'uuid';
import { z } from 'zod';
import { syncRecordSchema } from '@contracts/records';

let fingerprint: string | undefined;

/** Returns a hash that changes when a release adds a record type, a field or an allowed value. */
export function getSchemaFingerprint(): string {
  fingerprint ??= hashToUuid(
    JSON.stringify(z.toJSONSchema(syncRecordSchema)),
    hashToUuid.URL,
  );
  return fingerprint;
}
