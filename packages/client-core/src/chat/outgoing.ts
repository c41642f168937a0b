import { type ChatLine, type NewChatLine, sendLineEvent } from "@watch/shared/contracts/chat";
import { Refused } from "../http/failures";
import type { WriteKind } from "../write-queue/write-kind";
import { showLine } from "./incoming";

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
