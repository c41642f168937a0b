import { useNavigation } from "@react-navigation/native";
import type { GroupSummary } from "@watch/shared/contracts/group-admin";
import type { GroupId } from "@watch/shared/contracts/ids";
import type { ReactNode } from "react";
import { CountTile, Tiles } from "@/ui/Tile";

export function HeadCounts({ groupId, counts }: { groupId: GroupId; counts: GroupSummary }): ReactNode {
  const navigation = useNavigation();
  return (
    <Tiles>
      <CountTile
        count={counts.invited}
        label="invited"
        onPress={() => navigation.navigate("Invitations", { groupId })}
      />
      <CountTile
        count={counts.joined}
        label="joined"
        onPress={() => navigation.navigate("Roster", { groupId, list: "members" })}
      />
      <CountTile
        count={counts.waiting}
        label="waiting"
        onPress={() => navigation.navigate("Roster", { groupId, list: "waiting" })}
        pressing={counts.waiting > 0}
      />
    </Tiles>
  );
}
