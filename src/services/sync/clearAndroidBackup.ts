import { updateConnection } from '../../../libs/redux/sync';
import type { ServiceContext } from '../context';

/** Android's snapshot is a local file, which Auto Backup uploads for as long as it exists. */
export async function clearAndroidBackup({
  store,
  platform,
}: ServiceContext): Promise<void> {
  if (platform.os !== 'android') return;
  for (const { name } of await platform.deviceCloud.listFiles())
    await platform.deviceCloud.deleteFile(name);
  store.dispatch(updateConnection('deviceCloud', { remote: undefined }));
}
