import type pg from 'pg';

/**
 * Runs `callback` in a transaction on one pooled connection. Drizzle's own
 * `transaction` leaks the connection when BEGIN fails, which exhausts the pool.
 */
export async function runTransaction<T>(
  pool: pg.Pool,
  callback: (client: pg.PoolClient) => Promise<T>,
  beginStatement = 'begin',
): Promise<T> {
  const client = await pool.connect();
  try {
    await client.query(beginStatement);
    const result = await callback(client);
    await client.query('commit');
    client.release();
    return result;
  } catch (error) {
    // Closing the connection rolls back, and works on a broken connection too.
    client.release(true);
    throw error;
  }
}
