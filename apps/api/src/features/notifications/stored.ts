import type { NotificationData } from "@watch/shared/rules/notification-kinds";
import { getTableColumns, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { notifications } from "./tables";

const { recipientIds, ...otherColumns } = getTableColumns(notifications);

/** All but the recipients, which may be thousands. */
export const notificationColumns = otherColumns;

/** They were to be told when it was stored. `shouldBeTold` says whether they still are. */
export function isRecipient(userId: SQLWrapper): SQL {
  return sql`${recipientIds} @> array[${userId}::uuid]`;
}

/** A row's kind and params were written together, which the types of two columns cannot say. */
export function dataOf<Row extends { kind: string; params: unknown }>(
  row: Row,
): Omit<Row, "kind" | "params"> & NotificationData {
  return row as Row & NotificationData;
}
