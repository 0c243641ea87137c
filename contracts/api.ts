import { z } from 'zod';

/** The most records in one push or one pulled page. */
export const MAX_BATCH_RECORD_COUNT = 500;

export const MEDIA_KINDS = ['thumbnail', 'copy'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export const MAX_MEDIA_BYTES: Record<MediaKind, number> = {
  thumbnail: 2 ** 20,
  copy: 2 ** 30,
};

/** Records are validated one by one, so that an invalid record does not fail its batch. */
export const pushRequestSchema = z.object(
  {
    records: z.array(z.unknown()).max(MAX_BATCH_RECORD_COUNT),
  },
  'body: expected a JSON object',
);

/** type and id repeat what was sent, and are null where that was not a string. */
const rejectionSchema = z.object({
  type: z.string().nullable(),
  id: z.string().nullable(),
  reason: z.string(),
});
export type Rejection = z.infer<typeof rejectionSchema>;

export const pushReplySchema = z.object({ rejected: z.array(rejectionSchema) });
export type PushReply = z.infer<typeof pushReplySchema>;

export const pullQuerySchema = z.object({
  since: z.iso.datetime({ offset: true }).optional(),
});

/** Records are validated one by one here too, since a later release may have written some. */
export const pullReplySchema = z.object({
  records: z.array(z.unknown()),
  cursor: z.string(),
  hasMore: z.boolean(),
  datasetId: z.string(),
});
export type PullReply = z.infer<typeof pullReplySchema>;

export const mediaParametersSchema = z.object({ itemId: z.uuid() });

export const mediaQuerySchema = z.object({
  hash: z
    .string()
    .regex(/^[\w-]{1,64}$/, 'expected 1 to 64 letters, digits, "_" or "-"')
    .optional(),
});

export const deviceTokenReplySchema = z.object({
  deviceToken: z.string(),
  expiresAt: z.iso.datetime(),
});
export type DeviceTokenReply = z.infer<typeof deviceTokenReplySchema>;

/** Returns one line that names each invalid field. */
export function describeValidationError(error: z.ZodError): string {
  return error.issues
    .slice(0, 5)
    .map(({ path, message }) =>
      path.length > 0 ? `${path.join('.')}: ${message}` : message,
    )
    .join('; ');
}
