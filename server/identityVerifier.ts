import {
  createRemoteJWKSet,
  decodeJwt,
  errors,
  jwtVerify,
  type JWTVerifyGetKey,
} from 'jose';
import type { IdentityProviderConfig } from './config';
import { HttpError } from './httpError';

export interface Identity {
  issuer: string;
  subject: string;
}

/** Throws a 401 for an invalid token, and a 503 when its issuer's keys cannot be fetched. */
export type IdentityVerifier = (token: string) => Promise<Identity>;

function createKeyResolver(jwksUrl: URL): JWTVerifyGetKey {
  const resolveRemoteKey = createRemoteJWKSet(jwksUrl);
  return async (header, token) => {
    try {
      return await resolveRemoteKey(header, token);
    } catch (error) {
      const isCausedByToken =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys ||
        error instanceof errors.JOSENotSupported;
      throw isCausedByToken
        ? error
        : new HttpError(503, 'the JWKS of the issuer is unavailable', {
            cause: error,
          });
    }
  };
}

export function createIdentityVerifier(
  configs: IdentityProviderConfig[],
): IdentityVerifier {
  const providers = configs.map(config => ({
    ...config,
    resolveKey: createKeyResolver(config.jwksUrl),
  }));

  async function verifyToken(token: string): Promise<Identity> {
    const { iss = '' } = decodeJwt(token);
    const provider = providers.find(({ issuer }) => issuer.includes(iss));
    if (!provider) {
      throw new errors.JWTInvalid('unknown "iss" claim value');
    }
    const { payload } = await jwtVerify(token, provider.resolveKey, {
      issuer: provider.issuer,
      audience: provider.audience,
      requiredClaims: ['exp'],
    });
    if (typeof payload.sub !== 'string' || payload.sub === '') {
      throw new errors.JWTInvalid('missing "sub" claim');
    }
    return { issuer: provider.issuer[0], subject: payload.sub };
  }

  return async token => {
    try {
      return await verifyToken(token);
    } catch (error) {
      // Only the message is kept: jose's errors carry the claims, which must not be logged.
      throw error instanceof errors.JOSEError
        ? new HttpError(401, `Authorization: ${error.message}`)
        : error;
    }
  };
}
