import { useNavigation } from "@react-navigation/native";
import { useGroup } from "@watch/client-core/features/groups/queries";
import type { Group } from "@watch/shared/contracts/groups";
import { t } from "@watch/shared/i18n/translate";
import { mayDo } from "@watch/shared/rules/group-access";
import { type ReactNode, useState } from "react";
import { space } from "@/theme/scales";
import { FixedScreen } from "@/ui/Screen";
import { SegmentedControl } from "@/ui/SegmentedControl";
import { Stack } from "@/ui/Stack";
import { EmptyState, Loaded } from "@/ui/States";
import type { RouteParams, ScreenProps } from "@/navigation/routes";
import { RemovedList, WaitingList } from "./NonMemberLists";
import { RosterList } from "./RosterList";

type List = NonNullable<RouteParams["Roster"]["list"]>;

export function RosterScreen({ route }: ScreenProps<"Roster">): ReactNode {
  const { groupId, list } = route.params;
  return (
    <FixedScreen wide>
      <Loaded query={useGroup(groupId)}>
        {(group) =>
          mayDo(group, "readAdmin") ? (
            <Lists group={group} wanted={list} />
          ) : (
            <EmptyState
              hint={t("Go back to the group, and open Members to see who is in it.")}
              title={t("The member list is for coordinators")}
            />
          )
        }
      </Loaded>
    </FixedScreen>
  );
}

function Lists({ group, wanted }: { group: Group; wanted: List | undefined }): ReactNode {
  const navigation = useNavigation<ScreenProps<"Roster">["navigation"]>();
  const [opening] = useState<List>(group.waitingCount ? "waiting" : "members");
  const segments = [
    { value: "members", label: t("Members") },
    { value: "waiting", label: t("Waiting"), count: group.waitingCount, noun: "waiting" },
    { value: "removed", label: t("Removed") },
  ] as const;
  const list = segments.find(({ value }) => value === wanted)?.value ?? opening;

  return (
    <>
      <Stack padded style={{ paddingVertical: space.sm }}>
        <SegmentedControl
          label={t("Lists of people")}
          onChange={(next) => navigation.setParams({ list: next })}
          segments={segments}
          value={list}
        />
      </Stack>
      {list === "members" && <RosterList group={group} key={group.id} />}
      {list === "waiting" && <WaitingList group={group} />}
      {list === "removed" && <RemovedList group={group} />}
    </>
  );
}
