import { eq } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { accounts, signInCodes } from '../database/schema';
import { calculateKeyedHash } from './keyedHash';

/**
 * Records and sessions go with the account, by cascade. An unused code is deleted in a separate
 * transaction, because a sign-in locks the code before the account.
 */
export async function deleteAccount(
  { config, database }: ServerContext,
  accountId: string,
): Promise<void> {
  const [account] = await database
    .delete(accounts)
    .where(eq(accounts.id, accountId))
    .returning({ email: accounts.email });
  if (!account) return;
  await database
    .delete(signInCodes)
    .where(
      eq(signInCodes.emailHash, calculateKeyedHash(config, account.email)),
    );
}
