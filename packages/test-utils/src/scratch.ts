import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pg from "pg";

/** A data folder and, with TEST_DATABASE_URL, an empty database on that PostgreSQL. */
export interface Scratch {
  dataDir: string;
  databaseUrl: string | undefined;
  remove(): Promise<void>;
}

export async function administer(url: string, statement: string): Promise<pg.QueryResult> {
  const client = new pg.Client(url);
  await client.connect();
  const result = await client.query(statement);
  await client.end();
  return result;
}

export async function makeScratch(
  postgresUrl: string | undefined = process.env.TEST_DATABASE_URL,
): Promise<Scratch> {
  const dataDir = await mkdtemp(join(tmpdir(), "watch-test-"));
  const name = `watch_test_${randomUUID().replaceAll("-", "")}`;
  if (postgresUrl) await administer(postgresUrl, `create database ${name}`);
  return {
    dataDir,
    databaseUrl: postgresUrl ? Object.assign(new URL(postgresUrl), { pathname: name }).href : undefined,
    remove: async () => {
      if (postgresUrl) await administer(postgresUrl, `drop database ${name} with (force)`);
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
