import { useState, type ReactNode } from 'react';
import { ConfirmationDialog } from '@/components/common';
import { useServices } from '@/hooks/useAppRuntime';
import { useSyncMutation } from '@/hooks/useSync';
import type { CloudIdentity } from '@/platform/identityProvider';
import { requestIdentity } from './requestIdentity';

interface SignIn {
  /** Turns sync on, or resumes it. */
  startSignIn(): void;
  isSigningIn: boolean;
  /** The question about a changed account; the caller renders it. */
  accountDialog: ReactNode;
}

export function useSignIn(): SignIn {
  const { identityProvider } = useServices();
  const [otherIdentity, setOtherIdentity] = useState<CloudIdentity | null>(
    null,
  );
  const switchAccount = useSyncMutation((syncClient, identity: CloudIdentity) =>
    syncClient.enableSync(identity),
  );
  const signIn = useSyncMutation(async syncClient => {
    const identity = await requestIdentity(identityProvider);
    if (identity && syncClient.isOtherAccount(identity)) {
      setOtherIdentity(identity);
    } else if (identity) {
      await syncClient.enableSync(identity);
    }
  });
  const isSigningIn = signIn.isPending || switchAccount.isPending;

  return {
    isSigningIn,
    startSignIn() {
      if (!isSigningIn) {
        signIn.mutate();
      }
    },
    accountDialog: otherIdentity && (
      <ConfirmationDialog
        title="Sync with a different account?"
        message="This catalog was last synced with another cloud account. If you continue, it is uploaded to the account that is signed in now and merged with that account’s catalog."
        actions={[
          {
            label: 'Upload to this account',
            onPress: () => switchAccount.mutate(otherIdentity),
          },
        ]}
        onClose={() => setOtherIdentity(null)}
      />
    ),
  };
}
