import { z } from 'zod';
import type { CloudIdentity } from '@/platform/identityProvider';
import type { SyncCall } from '@/platform/syncApi';
import type { SyncServices } from './syncContext';
import type { SyncStore } from './syncState';

const SETTINGS_KEY = 'sync.settings';
const DEVICE_TOKEN_KEY = 'syncDeviceToken';

const settingsSchema = z.object({
  isEnabled: z.boolean().catch(false),
  /** The account that last received this catalog. It outlives turning sync off. */
  accountId: z.string().nullable().catch(null),
  lastSyncAtMs: z.number().nullable().catch(null),
  hasServerData: z.boolean().catch(false),
});
type SyncSettings = z.infer<typeof settingsSchema>;

/** Whether sync is on, for which cloud account, and with which device token. */
export class SyncSession {
  private settings = settingsSchema.parse({});
  /** Undefined until the keychain is read, which may fail while the device is locked. */
  private deviceToken: string | null | undefined;
  private isSignedOut = false;
  private callController = new AbortController();

  constructor(
    private readonly services: SyncServices,
    private readonly store: SyncStore,
  ) {}

  async loadSettings(): Promise<void> {
    const json = await this.services.keyValueStorage.getItem(SETTINGS_KEY);
    this.settings = settingsSchema.parse(JSON.parse(json ?? '{}'));
    this.publishState();
  }

  isOtherAccount({ accountId }: CloudIdentity): boolean {
    const previousId = this.settings.accountId;
    return previousId !== null && previousId !== accountId;
  }

  /** Returns null while sync is off or paused. The call aborts when the session changes. */
  async getCall(): Promise<SyncCall | null> {
    const { signal } = this.callController;
    const token = this.settings.isEnabled ? await this.readToken() : null;
    return token === null || this.isSignedOut ? null : { token, signal };
  }

  async checkAccount(): Promise<void> {
    const { isEnabled, accountId } = this.settings;
    if (isEnabled && accountId !== null) {
      this.isSignedOut =
        await this.services.identityProvider.isSignedOut(accountId);
      this.publishState();
    }
  }

  async startSession(identity: CloudIdentity): Promise<void> {
    const { deviceToken } = await this.services.syncApi.createDeviceToken({
      token: identity.identityToken,
    });
    await this.revokeToken();
    await this.services.secureStorage.setSecret(DEVICE_TOKEN_KEY, deviceToken);
    this.deviceToken = deviceToken;
    this.isSignedOut = false;
    await this.updateSettings({
      isEnabled: true,
      hasServerData: true,
      accountId: identity.accountId,
      ...(this.isOtherAccount(identity) && { lastSyncAtMs: null }),
    });
  }

  async endSession(): Promise<void> {
    this.abortCalls();
    await this.updateSettings({ isEnabled: false });
    await this.revokeToken();
  }

  /** Sync stays on, and paused until the user signs in. */
  async discardToken(): Promise<void> {
    this.abortCalls();
    this.deviceToken = null;
    this.publishState();
    await this.services.secureStorage.deleteSecret(DEVICE_TOKEN_KEY);
  }

  abortCalls(): void {
    this.callController.abort();
    this.callController = new AbortController();
  }

  async updateSettings(changes: Partial<SyncSettings>): Promise<void> {
    this.settings = { ...this.settings, ...changes };
    this.publishState();
    await this.services.keyValueStorage.setItem(
      SETTINGS_KEY,
      JSON.stringify(this.settings),
    );
  }

  private async readToken(): Promise<string | null> {
    if (this.deviceToken === undefined) {
      this.deviceToken =
        await this.services.secureStorage.getSecret(DEVICE_TOKEN_KEY);
      this.publishState();
    }
    return this.deviceToken;
  }

  private async revokeToken(): Promise<void> {
    const token = await this.readToken();
    await this.discardToken();
    if (token !== null) {
      // Not awaited, so that sync turns off offline too. The only copy of the token is
      // deleted by now, so a failure merely leaves its hash on the server until it expires.
      this.services.syncApi.revokeDeviceToken({ token }).catch(() => undefined);
    }
  }

  private publishState(): void {
    const { isEnabled, lastSyncAtMs, hasServerData } = this.settings;
    const isPaused =
      isEnabled && (this.deviceToken === null || this.isSignedOut);
    this.store.setState({ isEnabled, isPaused, lastSyncAtMs, hasServerData });
  }
}
