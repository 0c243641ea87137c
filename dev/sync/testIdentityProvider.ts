import type {
  IdentityProvider,
  IdentityResult,
} from '@/platform/identityProvider';

/** A cloud account that grants its identity without a sheet. */
export class TestIdentityProvider implements IdentityProvider {
  constructor(
    /** The account that is signed in on the device; null when none is. */
    public accountId: string | null,
    private readonly issueToken: (
      accountId: string,
    ) => string | Promise<string>,
  ) {}

  async requestIdentity(): Promise<IdentityResult> {
    const { accountId } = this;
    if (accountId === null) {
      return { outcome: 'noAccount' };
    }
    const identityToken = await this.issueToken(accountId);
    return { outcome: 'granted', identity: { accountId, identityToken } };
  }

  async isSignedOut(accountId: string): Promise<boolean> {
    return accountId !== this.accountId;
  }
}
