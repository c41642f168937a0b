import { type ChatLine, type NewChatLine, sendLineEvent } from "@watch/shared/contracts/chat";
import { Refused } from "#platform/http/errors";
import type { WriteKind } from "#platform/write-queue/write-kind";
import { showLine } from "./live";

export type OutgoingLine = Required<NewChatLine>;

export const lineWrite: WriteKind<OutgoingLine> = {
  name: "chat line",
  subjectOf: ({ conversationId }) => conversationId,
  async send(account, line) {
    const acknowledgement = await account.live.send<ChatLine>(sendLineEvent, line);
    if (!acknowledgement.ok) throw new Refused(acknowledgement.status, acknowledgement);
    showLine(account, acknowledgement);
  },
};
