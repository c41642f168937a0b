import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Button } from "@/ui/Button";
import { NoticeBox } from "@/ui/Callout";
import { Row } from "@/ui/Stack";

/** In place of a choice of groups, or of people from them. */
export function NoGroupNotice(): ReactNode {
  const navigation = useNavigation();
  return (
    <NoticeBox message="You are not in an active group. Join or create one first.">
      <Row wrap>
        <Button grow label="Join with code" onPress={() => navigation.navigate("Join")} size="small" />
        <Button
          grow
          kind="outline"
          label="Create a group"
          onPress={() => navigation.navigate("CreateGroup")}
          size="small"
        />
      </Row>
    </NoticeBox>
  );
}
