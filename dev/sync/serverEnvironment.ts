import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dropSchema, openSchema } from './postgres';
import { startTestIssuer, type TestIssuer } from './testIssuer';

/** A sync server's issuer, database schema and media directory. Several servers can share one environment. */
export interface ServerEnvironment {
  issuer: TestIssuer;
  variables: Record<
    'DATABASE_URL' | 'IDENTITY_PROVIDERS' | 'MEDIA_DIRECTORY' | 'HOST' | 'PORT',
    string
  >;
  close(): Promise<void>;
}

export async function openEnvironment(
  schemaName: string,
  mediaDirectory: string,
): Promise<ServerEnvironment> {
  const databaseUrl = await openSchema(schemaName);
  const issuer = await startTestIssuer();
  return {
    issuer,
    variables: {
      DATABASE_URL: databaseUrl,
      IDENTITY_PROVIDERS: JSON.stringify([issuer.provider]),
      MEDIA_DIRECTORY: mediaDirectory,
      HOST: '127.0.0.1',
      PORT: '0',
    },
    close: issuer.stop,
  };
}

/** Has a schema and a media directory of its own, which close() deletes. */
export async function openTemporaryEnvironment(): Promise<ServerEnvironment> {
  const schemaName = `meshfolio_test_${randomBytes(8).toString('hex')}`;
  const mediaDirectory = join(tmpdir(), schemaName);
  const environment = await openEnvironment(schemaName, mediaDirectory);
  return {
    ...environment,
    async close() {
      await environment.close();
      await dropSchema(schemaName);
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}
