import { z } from 'zod';
import { describeValidationError } from '../contracts/api';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

const textSchema = z.string({ error: 'required' }).min(1, 'required');

const textListSchema = z
  .union([textSchema, z.array(textSchema).min(1)], {
    error: 'expected a string or an array of strings',
  })
  .transform(value => [value].flat());

const identityProviderSchema = z.object({
  /** Spellings of one issuer. The first one identifies its users, so it must never change. */
  issuer: textListSchema,
  audience: textListSchema,
  jwksUrl: z
    .url({ protocol: /^https?$/ })
    .transform(text => new URL(text))
    .refine(
      url =>
        url.protocol === 'https:' || LOOPBACK_HOSTNAMES.includes(url.hostname),
      'expected an https URL',
    ),
});
export type IdentityProviderConfig = z.infer<typeof identityProviderSchema>;

const identityProvidersSchema = textSchema
  .transform((text, context): unknown => {
    try {
      return JSON.parse(text);
    } catch (error) {
      context.addIssue(`expected JSON (${String(error)})`);
      return z.NEVER;
    }
  })
  .pipe(z.array(identityProviderSchema).min(1))
  .refine(providers => {
    const issuers = providers.flatMap(provider => provider.issuer);
    return new Set(issuers).size === issuers.length;
  }, 'an issuer is repeated; list its audiences in one entry');

const positiveIntegerSchema = z.coerce.number().int().positive();

const environmentSchema = z.object({
  DATABASE_URL: textSchema.regex(
    /^postgres(ql)?:\/\//,
    'expected a postgres:// URL',
  ),
  IDENTITY_PROVIDERS: identityProvidersSchema,
  MEDIA_DIRECTORY: textSchema,
  HOST: textSchema.default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
  DATABASE_POOL_SIZE: positiveIntegerSchema.default(10),
  MEDIA_QUOTA_BYTES: positiveIntegerSchema.default(25 * 2 ** 30),
  REQUESTS_PER_MINUTE: positiveIntegerSchema.default(12_000),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
});
export type ServerConfig = z.infer<typeof environmentSchema>;

/** An empty variable counts as unset. Throws an error that names each invalid variable. */
export function parseConfig(
  environment: Record<string, string | undefined>,
): ServerConfig {
  const result = environmentSchema.safeParse(
    Object.fromEntries(
      Object.entries(environment).filter(([, value]) => value !== ''),
    ),
  );
  if (!result.success) {
    throw new Error(describeValidationError(result.error));
  }
  return result.data;
}
