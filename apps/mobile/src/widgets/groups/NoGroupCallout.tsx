import { useNavigation } from "@react-navigation/native";
import { t } from "@watch/shared/i18n/translate";
import type { ReactNode } from "react";
import { Button } from "@/ui/Button";
import { Callout } from "@/ui/Callout";
import { Row } from "@/ui/Stack";

/** In place of a choice of groups, or of people from them. */
export function NoGroupCallout(): ReactNode {
  const navigation = useNavigation();
  return (
    <Callout message={t("You are not in an active group. Join or create one first.")}>
      <Row wrap>
        <Button grow label={t("Join with code")} onPress={() => navigation.navigate("Join")} size="small" />
        <Button
          grow
          kind="outline"
          label={t("Create a group")}
          onPress={() => navigation.navigate("CreateGroup")}
          size="small"
        />
      </Row>
    </Callout>
  );
}
