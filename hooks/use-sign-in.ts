import { useEffect, useState } from 'react';

import { loadLastServerAddress } from '@/store/auth/account';
import { SignInError, type SignInFailure } from '@/store/auth/sign-in';

import { useServices } from './use-services';
import { useSessionManager } from './use-session-manager';

export interface SignInAction {
  isPending: boolean;
  failure: SignInFailure | null;
  signIn(addressInput: string): Promise<void>;
}

export function useSignIn(): SignInAction {
  const manager = useSessionManager();
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<SignInFailure | null>(null);
  return {
    isPending,
    failure,
    async signIn(addressInput) {
      if (isPending) {
        return;
      }
      setIsPending(true);
      setFailure(null);
      try {
        await manager.signIn(addressInput);
      } catch (error) {
        setFailure(error instanceof SignInError ? error.failure : 'failed');
      }
      setIsPending(false);
    },
  };
}

/** Like `useState`; the address is that of the last sign-in until the user types. */
export function useServerAddressInput(): [string, (address: string) => void] {
  const services = useServices();
  const [lastAddress, setLastAddress] = useState('');
  const [typedAddress, setTypedAddress] = useState<string | null>(null);
  useEffect(() => {
    void loadLastServerAddress(services).then(setLastAddress);
  }, [services]);
  return [typedAddress ?? lastAddress, setTypedAddress];
}
