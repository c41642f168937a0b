import { dropEverything, migrateUpTo } from "@watch/api/platform/db/migrate";
import type { Runtime } from "@watch/api/platform/runtime";

const FORMAT_1 = 1799216000000;

/** Replaces the database with one of format 1 that `statements` have filled, and migrates it. */
export async function upgradeFormat1({ db }: Runtime, statements: string): Promise<void> {
  const client = await db.$client.connect();
  try {
    await client.query("begin");
    await dropEverything(client);
    await migrateUpTo(client, FORMAT_1);
    await client.query(statements);
    await migrateUpTo(client, Infinity);
    await client.query("commit");
  } finally {
    client.release(true);
  }
}
