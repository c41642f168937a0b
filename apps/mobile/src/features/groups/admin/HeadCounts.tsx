import { useNavigation } from "@react-navigation/native";
import type { GroupSummary } from "@watch/shared/contracts/group-admin";
import type { GroupId } from "@watch/shared/contracts/ids";
import type { ReactNode } from "react";
import { CountTile, Tiles } from "@/ui/Tile";
import { t } from "@watch/shared/i18n/translate";

export function HeadCounts({ groupId, counts }: { groupId: GroupId; counts: GroupSummary }): ReactNode {
  const navigation = useNavigation();
  return (
    <Tiles>
      <CountTile
        count={counts.invited}
        label={t("{count, plural, one {invited} other {invited}}", { count: counts.invited })}
        onPress={() => navigation.navigate("Invitations", { groupId })}
      />
      <CountTile
        count={counts.joined}
        label={t("{count, plural, one {joined} other {joined}}", { count: counts.joined })}
        onPress={() => navigation.navigate("Roster", { groupId, list: "members" })}
      />
      <CountTile
        count={counts.waiting}
        label={t("{count, plural, one {waiting} other {waiting}}", { count: counts.waiting })}
        onPress={() => navigation.navigate("Roster", { groupId, list: "waiting" })}
        pressing={counts.waiting > 0}
      />
    </Tiles>
  );
}
