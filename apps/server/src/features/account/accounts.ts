import type { Database } from '../../platform/database/connection.ts';
import { computeSha256 } from '../../platform/hash.ts';

export async function findOrCreateAccount(
  db: Database,
  email: string,
): Promise<{ id: string; suspended_at: Date | null }> {
  // `do nothing` would return no row for an existing account.
  return db
    .insertInto('accounts')
    .values({ email })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning(['id', 'suspended_at'])
    .executeTakeFirstOrThrow();
}

/** Foreign keys cascade the deletion to every row of the member, in every feature. */
export async function deleteAccount(db: Database, userId: string): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    // The row lock blocks new sessions, so every token of the account is recorded below.
    const account = await transaction
      .selectFrom('accounts')
      .select('email')
      .where('id', '=', userId)
      .forUpdate()
      .executeTakeFirst();
    if (!account) return;

    await transaction
      .insertInto('deleted_account_tokens')
      .columns(['token_hash'])
      .expression(
        transaction.selectFrom('sessions').select('token_hash').where('user_id', '=', userId),
      )
      .execute();
    await transaction
      .deleteFrom('sign_in_codes')
      .where('email_hash', '=', computeSha256(account.email))
      .execute();
    await transaction.deleteFrom('accounts').where('id', '=', userId).execute();
  });
}
