import { testDriveContract } from '../../../src/platform/testing/testDriveContract';
import { createTestPlatform } from '../../testing/startTestApp';
import { DRIVE_TEST_CREDENTIAL } from './snapshotStores';

let drive;

beforeEach(() => {
  const { platform, controls } = createTestPlatform();
  drive = {
    openDrive: platform.openDrive,
    credential: DRIVE_TEST_CREDENTIAL,
    stopDrive: () => controls.isOnline.set(false),
  };
});

testDriveContract(() => drive);
