import type { Health, MailFacts, ServerFacts } from "@watch/shared/contracts/server";
import { t } from "@watch/shared/i18n/translate";
import { sql } from "drizzle-orm";
import { withTimeout } from "es-toolkit";
import type { Authentication } from "#platform/authentication";
import { HttpError } from "#platform/errors";
import { freeBytes } from "#platform/files/disk-space";
import type { Runtime } from "#platform/runtime";
import { inTransaction } from "#platform/transaction";

declare module "#platform/runtime" {
  interface Hooks {
    health: { failingChannels(runtime: Runtime): string[] };
  }
}

/** The database takes disk space 16 MB at a time. */
const LEAST_FREE_BYTES = 20 * 1024 * 1024;
const DATABASE_WAIT_MS = 5000;

/** Takes the steps that an alert takes: the session's look-up, then an urgent transaction that may write. */
async function walkUrgentPath(runtime: Runtime, authentication: Authentication): Promise<boolean> {
  await authentication.probe(runtime);
  const { rowCount } = await inTransaction(
    runtime,
    ({ db }) => db.execute(sql`select 1 where current_setting('transaction_read_only') = 'off'`),
    { urgent: true },
  );
  return rowCount === 1;
}

function canStoreAlert(runtime: Runtime, authentication: Authentication): Promise<boolean> {
  return withTimeout(() => walkUrgentPath(runtime, authentication), DATABASE_WAIT_MS).catch(() => false);
}

/** A failing channel only degrades it: alerts still reach open apps, and the channel tries again. */
export async function checkHealth(runtime: Runtime, authentication: Authentication): Promise<Health> {
  if ((await freeBytes(runtime.settings.dataDir)) < LEAST_FREE_BYTES || runtime.diskWasFull()) {
    throw new HttpError(503, { code: "disk_full", message: t("The server's disk is full.") });
  }
  if (!(await canStoreAlert(runtime, authentication))) {
    throw new HttpError(503, {
      code: "database_down",
      message: t("The server cannot write to its database."),
    });
  }
  const failing = runtime.hooks.health.failingChannels(runtime);
  if (failing.includes("mail")) return { status: "degraded", mail: "failing" };
  return { status: failing.length > 0 ? "degraded" : "ok", mail: runtime.settings.smtp ? "ok" : "terminal" };
}

export function describeServer({ settings, publicUrl }: Runtime): ServerFacts {
  return {
    demo: settings.demo,
    mail: settings.smtp ? "smtp" : "terminal",
    database: settings.database.kind,
    publicUrl,
    operatorName: settings.operatorName,
    operatorEmail: settings.operatorEmail,
  };
}

export function describeMail(runtime: Runtime): MailFacts {
  const { demo, mail } = describeServer(runtime);
  return { demo, mail, mailDelayed: runtime.outbox.isFailing("mail") };
}
