import { isDay } from '@domain/days';
import { instantOf } from '@domain/records';
import { check } from '@domain/schemas/fields';
import { emailField } from '@domain/schemas/signIn';
import { runCommand, SetupError } from '../command';
import { openDatabase } from '../db/database';
import { accountStore } from '../db/stores/accountStore';
import { readDatabaseUrl } from '../settings';

const USAGE =
  'Usage: npm run premium -- grant <e-mail> <last day, YYYY-MM-DD> | end <e-mail>';

runCommand(async () => {
  const [action, address, lastDay] = process.argv.slice(2);
  const email = check(emailField(USAGE), address);
  const isGrant = action === 'grant' && isDay(lastDay);
  if ('problem' in email || !(isGrant || action === 'end'))
    throw new SetupError(USAGE);
  const expiresAt = `${lastDay}T23:59:59.999Z`;
  if (isGrant && expiresAt < instantOf(Date.now()))
    throw new SetupError(`${lastDay} has passed.`);

  const database = await openDatabase(readDatabaseUrl(process.env));
  const accounts = accountStore(database.db);
  const id = await accounts.idOf(email.value);
  const account = id && (await accounts.get(id));
  if (!account)
    throw new SetupError(`No account has the address ${email.value}.`);

  if (isGrant) {
    await accounts.putSubscription(id, {
      originalTransactionId: `granted:${id}`,
      productId: 'yearly',
      status: 'active',
      expiresAt,
    });
    console.log(`${email.value} is premium through ${lastDay} (UTC).`);
  } else {
    for (const subscription of account.subscriptions) {
      await accounts.putSubscription(id, {
        ...subscription,
        status: 'revoked',
      });
    }
    console.log(`${email.value} is on the free plan.`);
  }
  await database.close();
});
