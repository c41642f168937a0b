import type { ServerFacts } from "@watch/shared/contracts/server";
import { sql } from "drizzle-orm";
import type { Runtime } from "../runtime";

export async function checkHealth({ urgentDb }: Runtime): Promise<{ status: "ok" }> {
  await urgentDb.execute(sql`select 1`);
  return { status: "ok" };
}

export function describeServer({ settings, publicUrl }: Runtime): ServerFacts {
  return {
    demo: settings.demo,
    mail: settings.smtp ? "smtp" : "terminal",
    database: settings.database.kind,
    publicUrl,
  };
}
