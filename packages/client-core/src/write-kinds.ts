import { messageWrite } from "./features/chat/writes";
import { eventWrite } from "./features/calendar/writes";
import { checklistWrite } from "./features/checklists/writes";
import { reportWrite, withdrawalWrite } from "./features/reports/writes";
import { seenWrite } from "./features/unread/writes";
import type { Account } from "./platform/session/account";
import { sendQueuedWrites } from "./platform/write-queue/send-queued-writes";
import type { WriteKind } from "./platform/write-queue/write-kind";

/** Everything that can be written without a connection. */
const writeKinds: WriteKind[] = [
  messageWrite,
  reportWrite,
  withdrawalWrite,
  eventWrite,
  checklistWrite,
  seenWrite,
];

export function runWriteQueue(account: Account): void {
  sendQueuedWrites(account, writeKinds);
}
