export interface CloudIdentity {
  /** Stable and opaque: the token's subject, never an email address. */
  accountId: string;
  /** A signed JWT that the sync server verifies. */
  identityToken: string;
}

export type IdentityResult =
  | { outcome: 'granted'; identity: CloudIdentity }
  | { outcome: 'canceled' }
  /** The device has no cloud account. */
  | { outcome: 'noAccount' };

/** The device's personal cloud account: Apple on iOS, Google on Android. */
export interface IdentityProvider {
  /** Shows the system sheet, and asks for no name or email address. */
  requestIdentity(): Promise<IdentityResult>;
  /** Never prompts. Returns false where the system cannot tell without a prompt. */
  isSignedOut(accountId: string): Promise<boolean>;
}
