import {
  deleteItem,
  getItem,
  isIntegrityViolationError,
  isKeyInvalidatedError,
  setItem,
} from 'react-native-sensitive-info';
import type { SecureStorage } from '../../sync';

/** The default access control prompts for biometrics on each read. */
const OPTIONS = { service: 'com.wirdapp.sync', accessControl: 'none' } as const;

export const secureStorage: SecureStorage = {
  getSecret: async key => {
    try {
      return (await getItem(key, OPTIONS))?.value;
    } catch (error) {
      // No retry can decrypt such an item, so it counts as missing.
      if (isKeyInvalidatedError(error) || isIntegrityViolationError(error))
        return undefined;
      throw error;
    }
  },
  setSecret: async (key, secret) => {
    await setItem(key, secret, OPTIONS);
  },
  deleteSecret: async key => {
    await deleteItem(key, OPTIONS);
  },
};
