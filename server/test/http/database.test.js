import { expect, it } from 'vitest';
import { queryRow, queryRows, runTransaction } from '../../src/db/database.js';
import { createUser } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const renameUser = (executor, user) =>
  queryRows(executor, `update users set display_name = display_name || '+' where id = $1`, [user.id]);

async function getName(user) {
  return (await queryRow(server.database, 'select display_name from users where id = $1', [user.id]))
    .display_name;
}

it('rolls back a transaction whose callback throws', async () => {
  const user = await createUser(server, { displayName: 'Sam' });
  const transactionPromise = runTransaction(server.database, async (transaction) => {
    await renameUser(transaction, user);
    throw new Error('callback failed');
  });
  await expect(transactionPromise).rejects.toThrow('callback failed');
  expect(await getName(user)).toBe('Sam');
});

it('commits both transactions of a deadlock once', async () => {
  const users = await Promise.all([1, 2].map(() => createUser(server, { displayName: 'Sam' })));
  let lockCount = 0;
  let releaseBarrier;
  const barrier = new Promise((resolve) => (releaseBarrier = resolve));
  const renameInOrder = ([firstUser, secondUser]) =>
    runTransaction(server.database, async (transaction) => {
      await renameUser(transaction, firstUser);
      lockCount += 1;
      if (lockCount === 2) releaseBarrier();
      await barrier;
      await renameUser(transaction, secondUser);
    });
  await Promise.all([renameInOrder(users), renameInOrder(users.toReversed())]);
  expect(await Promise.all(users.map(getName))).toEqual(['Sam++', 'Sam++']);
});
