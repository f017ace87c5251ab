import { execFileSync } from 'node:child_process';
import { PROJECT_DIRECTORY } from '../../content/paths';

/** Returns the command's standard output, and throws if its exit code is not 0. */
export function runCommand(
  command: string,
  commandArguments: string[],
): string {
  return execFileSync(command, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: 'pipe',
  });
}
