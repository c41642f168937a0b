import { and, eq, type SQL, sql } from "drizzle-orm";
import type { Transaction } from "#platform/transaction";
import { feedEntries } from "./tables";

/** PostgreSQL's own note of the transaction that last wrote the entry, so a page reads it at no cost. */
export const entryVersion: SQL<string> = sql`${feedEntries}.xmin`;

/**
 * Call it in any transaction that changes how a report is shown. Writing its entries again gives them a new
 * version, and so makes every server's lists read the report anew.
 */
export async function reviseReportEntries({ db }: Transaction, which: SQL | undefined): Promise<void> {
  await db
    .update(feedEntries)
    .set({ type: "report" })
    .where(and(eq(feedEntries.type, "report"), which));
}
