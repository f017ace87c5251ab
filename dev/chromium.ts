import type { LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Uses `CHROMIUM_PATH`, else Chromium on the `PATH`, else Playwright's own browser. */
export function getChromiumLaunchOptions(): LaunchOptions {
  const candidatePaths = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(directory =>
      EXECUTABLE_NAMES.map(name => path.join(directory, name)),
    );
  return {
    executablePath:
      process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync),
  };
}
