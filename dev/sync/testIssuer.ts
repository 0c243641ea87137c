import { randomUUID } from 'node:crypto';
import fastify from 'fastify';
import { exportJWK, generateKeyPair, SignJWT, type JWTPayload } from 'jose';

const ISSUER = 'https://issuer.meshfolio.test';
const AUDIENCE = 'meshfolio';
const ALGORITHM = 'ES256';
const TOKEN_LIFETIME_SECONDS = 3600;

export interface TestIssuer {
  url: string;
  /** This issuer's entry in IDENTITY_PROVIDERS. */
  provider: { issuer: string; jwksUrl: string; audience: string };
  /** claims replace the defaults. */
  issueToken(subject: string, claims?: JWTPayload): Promise<string>;
  stop(): Promise<void>;
}

/** Stands in for Apple and Google on loopback: signs a token for any subject, with a new key. */
export async function startTestIssuer(): Promise<TestIssuer> {
  const { publicKey, privateKey } = await generateKeyPair(ALGORITHM);
  const kid = randomUUID();
  const keys = [{ ...(await exportJWK(publicKey)), kid, alg: ALGORITHM }];

  const issueToken: TestIssuer['issueToken'] = (subject, claims) =>
    new SignJWT({
      iss: ISSUER,
      aud: AUDIENCE,
      sub: subject,
      exp: Math.floor(Date.now() / 1000) + TOKEN_LIFETIME_SECONDS,
      ...claims,
    })
      .setProtectedHeader({ alg: ALGORITHM, kid })
      .sign(privateKey);

  const app = fastify({ forceCloseConnections: true });
  app.get('/jwks', async () => ({ keys }));
  app.get<{ Querystring: { subject: string } }>('/token', request =>
    issueToken(request.query.subject),
  );
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    url,
    provider: { issuer: ISSUER, jwksUrl: `${url}/jwks`, audience: AUDIENCE },
    issueToken,
    stop: () => app.close(),
  };
}
