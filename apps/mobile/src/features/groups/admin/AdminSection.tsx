import { CommonActions, useNavigation } from "@react-navigation/native";
import { useGroupSummary } from "@watch/client-core/features/groups/admin-queries";
import { t } from "@watch/shared/i18n/translate";
import { mayDo } from "@watch/shared/rules/group-access";
import ArrowRightLeft from "lucide-react-native/icons/arrow-right-left";
import LogOut from "lucide-react-native/icons/log-out";
import type { ReactNode } from "react";
import { RowCard } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { Screen } from "@/ui/Screen";
import { Loaded } from "@/ui/States";
import { useWide } from "@/ui/use-wide";
import { useFreshGroup } from "@/widgets/groups/use-fresh-group";
import type { GroupPartProps } from "../sheets";
import { ArchiveRow } from "./ArchiveRow";
import { ChatOpenRow } from "./ChatOpenRow";
import { ExportRow } from "./ExportRow";
import { FirstSteps } from "./FirstSteps";
import { HeadCounts } from "./HeadCounts";
import { NeedsAttention } from "./NeedsAttention";
import { SectionsRow } from "./SectionSheets";
import { type Tool, toolsOf } from "./tools";
import { WakeCount } from "./WakeCount";

export function AdminSection({ group, openSheet }: GroupPartProps): ReactNode {
  const navigation = useNavigation();
  const wide = useWide();
  const summary = useGroupSummary(group.id);
  useFreshGroup(group.id);
  const isOpen = mayDo(group, "administer");
  // In a wide window they are in the pane beside this.
  const tools = wide ? [] : toolsOf(group, summary.data);
  const rowsAbout = (subject: Tool["about"]): ReactNode =>
    tools
      .filter(({ about }) => about === subject)
      .map(({ screen, params, icon, title, hint }) => (
        <ListRow
          chevron
          icon={icon}
          key={screen}
          onPress={() => navigation.dispatch(CommonActions.navigate(screen, params))}
          subtitle={hint}
          title={title}
        />
      ));

  return (
    <Screen wide={wide}>
      <Loaded query={summary}>
        {(counts) => (
          <>
            <NeedsAttention counts={counts} groupId={group.id} />
            {wide && <HeadCounts counts={counts} groupId={group.id} />}
            {isOpen && counts.joined > 1 && <WakeCount counts={counts} groupId={group.id} />}
            {isOpen && <FirstSteps group={group} openSheet={openSheet} progress={counts.firstSteps} />}
            <RowCard label={t("People")}>
              {rowsAbout("people")}
              {isOpen && <SectionsRow groupId={group.id} />}
              <ExportRow file="members" group={group} />
              <ExportRow file="roster" group={group} />
            </RowCard>
            {(isOpen || !wide) && (
              <RowCard label={t("Group")}>
                {rowsAbout("group")}
                {isOpen && <ChatOpenRow group={group} />}
              </RowCard>
            )}
            <RowCard>
              {group.memberCount > 1 && (
                <ListRow
                  icon={ArrowRightLeft}
                  onPress={() => openSheet("handOver")}
                  title={t("Hand over the group")}
                />
              )}
              <ArchiveRow group={group} />
              <ListRow
                icon={LogOut}
                onPress={() => openSheet("leave")}
                title={group.memberCount > 1 ? t("Leave group") : t("Leave or delete group")}
                tone="danger"
              />
            </RowCard>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
