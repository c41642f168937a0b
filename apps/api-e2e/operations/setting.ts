import { afterAll, setDefaultTimeout } from "bun:test";
import { Installation, type InstallationOptions } from "@watch/test-utils/installation";
import { findPostgres, PostgresCluster } from "@watch/test-utils/postgres-cluster";

/**
 * For the test file that awaits this at its top: installations that are cleared away at its end and,
 * when PostgreSQL is installed, a cluster of its own.
 */
export async function operatorsMachine({ withPostgres = true, timeoutMs = 180_000 } = {}) {
  setDefaultTimeout(timeoutMs);
  const postgres = withPostgres && findPostgres() ? await PostgresCluster.create() : undefined;
  const made: Installation[] = [];
  afterAll(async () => {
    for (const installation of made) await installation.remove();
    await postgres?.remove();
  });
  const install = async (options?: InstallationOptions) => {
    const installation = await Installation.create(options);
    made.push(installation);
    return installation;
  };
  /** Rows for `test.each`. */
  const databases: [string, InstallationOptions][] = [["the embedded database", {}]];
  if (postgres) databases.push(["PostgreSQL", { postgresUrl: postgres.url }]);
  return { postgres, install, databases };
}
