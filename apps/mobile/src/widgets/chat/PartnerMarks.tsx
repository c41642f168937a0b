import { useMarksOf } from "@watch/client-core/features/groups/name-marks";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import type { Conversation } from "@watch/shared/contracts/chat";
import type { UserId } from "@watch/shared/contracts/ids";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { space } from "@/theme/scales";
import { Row } from "@/ui/Stack";
import { NameMarks } from "../groups/NameMarks";

/** The other person, in a chat between two. */
export function partnerOf({ participantIds }: Conversation, myId: UserId): UserId | undefined {
  return participantIds.length === 2 ? participantIds.find((id) => id !== myId) : undefined;
}

/** Under a chat's title, so that it is clear whom one writes to before they have said anything. */
export function PartnerMarks({ chat }: { chat: Conversation }): ReactNode {
  const userId = partnerOf(chat, useAccount().userId);
  const { roles, namesake } = useMarksOf()(userId);
  if (roles.length === 0 && !namesake) return null;
  return (
    <Row padded style={styles.marks} wrap>
      <NameMarks userId={userId} />
    </Row>
  );
}

const styles = StyleSheet.create({ marks: { justifyContent: "center", paddingVertical: space.xs } });
