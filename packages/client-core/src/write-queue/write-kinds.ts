import { lineWrite } from "../chat/outgoing";
import { eventWrite } from "../calendar/event-writes";
import { checklistWrite } from "../checklists/checklist-writes";
import { reportWrite } from "../reports/queued-reports";
import type { Account } from "../session/account";
import { sendQueuedWrites } from "./sender";
import type { WriteKind } from "./write-kind";

/** Everything that can be written without a connection. */
const writeKinds: WriteKind[] = [lineWrite, reportWrite, eventWrite, checklistWrite];

export function runWriteQueue(account: Account): void {
  sendQueuedWrites(account, writeKinds);
}
