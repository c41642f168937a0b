import { useNavigation } from "@react-navigation/native";
import { useGroupSummary } from "@watch/client-core/features/groups/admin-queries";
import { mayDo } from "@watch/shared/rules/group-access";
import { groupTypeWords } from "@watch/shared/rules/group-types";
import ArrowRightLeft from "lucide-react-native/icons/arrow-right-left";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import LogOut from "lucide-react-native/icons/log-out";
import Megaphone from "lucide-react-native/icons/megaphone";
import Pencil from "lucide-react-native/icons/pencil";
import Pin from "lucide-react-native/icons/pin";
import ScrollText from "lucide-react-native/icons/scroll-text";
import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { RowCard } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { Screen } from "@/ui/Screen";
import { Loaded } from "@/ui/States";
import { useFreshGroup } from "@/widgets/groups/use-fresh-group";
import type { GroupPartProps } from "../sheets";
import { ArchiveRow } from "./ArchiveRow";
import { ExportRow } from "./ExportRow";
import { FirstSteps } from "./FirstSteps";
import { HeadCounts } from "./HeadCounts";
import { ChatOpenRow, WaitingComplaints } from "./OrderRows";
import { SectionsRow } from "./SectionSheets";
import { t } from "@watch/shared/i18n/translate";
import { WakeCount } from "./WakeCount";

export function AdminSection({ group, openSheet }: GroupPartProps): ReactNode {
  const navigation = useNavigation();
  const summary = useGroupSummary(group.id);
  useFreshGroup(group.id);
  const isOpen = mayDo(group, "administer");
  const to =
    (screen: "Invite" | "ImportResidents" | "Noticeboard" | "Drills" | "EditGroup" | "AdminLog") =>
    (): void =>
      navigation.navigate(screen, { groupId: group.id });

  return (
    <Screen>
      <Loaded query={summary}>
        {(counts) => (
          <>
            <WaitingComplaints count={counts.complaints} group={group} />
            {isOpen && <FirstSteps group={group} openSheet={openSheet} progress={counts.firstSteps} />}
            <HeadCounts counts={counts} groupId={group.id} />
            {isOpen && counts.joined > 1 && <WakeCount counts={counts} groupId={group.id} />}
            <RowCard label="People">
              {isOpen && (
                <ListRow
                  chevron
                  icon={UserPlus}
                  onPress={to("Invite")}
                  subtitle="By code, link, QR code or poster"
                  title="Invite people"
                />
              )}
              {isOpen && (
                <ListRow
                  chevron
                  icon={FileSpreadsheet}
                  onPress={to("ImportResidents")}
                  subtitle="Your spreadsheet also shows who has left or moved"
                  title="Invite by e-mail or list"
                />
              )}
              <ListRow
                chevron
                icon={Users}
                onPress={() => navigation.navigate("Roster", { groupId: group.id, list: "members" })}
                subtitle={`Find people by ${groupTypeWords[group.type].place.toLowerCase()}, promote or remove`}
                title="Roster"
              />
              {isOpen && <SectionsRow groupId={group.id} />}
              <ExportRow file="members" group={group} />
              <ExportRow file="roster" group={group} />
            </RowCard>
            <RowCard label="Group">
              {isOpen && (
                <ListRow
                  chevron
                  icon={Pin}
                  onPress={to("Noticeboard")}
                  subtitle={t("Post notices, and see who has read them")}
                  title={t("Noticeboard")}
                />
              )}
              <ListRow
                chevron
                icon={Megaphone}
                onPress={to("Drills")}
                subtitle="Test whom an alert reaches"
                title="Drills"
              />
              {isOpen && (
                <ListRow
                  chevron
                  icon={Pencil}
                  onPress={to("EditGroup")}
                  subtitle="Name, rules, approval and emergency instructions"
                  title="Edit group"
                />
              )}
              {isOpen && <ChatOpenRow group={group} />}
              <ListRow
                chevron
                icon={ScrollText}
                onPress={to("AdminLog")}
                subtitle="Who did what"
                title="Admin log"
              />
            </RowCard>
            <RowCard>
              {group.memberCount > 1 && (
                <ListRow
                  icon={ArrowRightLeft}
                  onPress={() => openSheet("handOver")}
                  title="Hand over the group"
                />
              )}
              <ArchiveRow group={group} />
              <ListRow
                icon={LogOut}
                onPress={() => openSheet("leave")}
                title={group.memberCount > 1 ? "Leave group" : "Leave or delete group"}
                tone="danger"
              />
            </RowCard>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
