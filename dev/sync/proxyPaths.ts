// The preview reaches both servers through its own origin, so the sync server needs no CORS.
export const SYNC_SERVER_PATH = '/sync-server';
export const TEST_ISSUER_PATH = '/test-issuer';
