import type { Login } from '../../../libs/core/sync';

export interface SignInProps {
  initialLogin: Login | undefined;
  /** Allows only `initialLogin`, so that a deletion cannot reach another person's copy. */
  isLoginFixed?: boolean;
  /** Runs once the credential is stored. The sheet shows a rejection, and otherwise closes. */
  onConnected: () => Promise<void> | void;
  onClose: () => void;
}
