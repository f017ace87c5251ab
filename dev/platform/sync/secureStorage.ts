import type { SecureStorage } from '../../../src/platform/sync';
import type { DevDevice, DevSetting } from '../device';

export function createSecureStorageStandIn(
  { disk }: DevDevice,
  isKeystoreLocked: DevSetting<boolean>,
): SecureStorage {
  const getPath = (key: string): string => `keychain/${key}`;
  return {
    getSecret: key =>
      isKeystoreLocked.get()
        ? Promise.reject(new Error('Keystore operation failed: device locked'))
        : Promise.resolve(disk.get(getPath(key))),
    setSecret: (key, secret) =>
      Promise.resolve(void disk.set(getPath(key), secret)),
    deleteSecret: key => Promise.resolve(void disk.delete(getPath(key))),
  };
}
