import { useNavigation } from "@react-navigation/native";
import { useExportMembers, useGroupSummary } from "@watch/client-core/queries/group-admin";
import { useChangeGroup } from "@watch/client-core/queries/groups";
import type { GroupSummary } from "@watch/shared/contracts/group-admin";
import type { Group } from "@watch/shared/contracts/groups";
import { mayDo } from "@watch/shared/rules/group-access";
import { groupTypeWords } from "@watch/shared/rules/group-types";
import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import ArrowRightLeft from "lucide-react-native/icons/arrow-right-left";
import Download from "lucide-react-native/icons/download";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import LogOut from "lucide-react-native/icons/log-out";
import Megaphone from "lucide-react-native/icons/megaphone";
import Pencil from "lucide-react-native/icons/pencil";
import Pin from "lucide-react-native/icons/pin";
import ScrollText from "lucide-react-native/icons/scroll-text";
import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { shareFile } from "../../../device/share-file";
import { RowCard } from "../../../ui/Card";
import { type Question, useConfirm } from "../../../ui/confirm";
import { ListRow } from "../../../ui/ListRow";
import { Screen } from "../../../ui/Screen";
import { Loaded } from "../../../ui/States";
import { CountTile, Tiles } from "../../../ui/Tile";
import { toast, toastFailure } from "../../../ui/toast";
import { useFreshGroup } from "../../../widgets/groups/use-fresh-group";
import { readersWords } from "../detail/PinnedNotice";
import type { GroupPartProps } from "../sheets";
import { FirstSteps } from "./FirstSteps";

export function AdminSection({ group, openSheet }: GroupPartProps): ReactNode {
  const navigation = useNavigation();
  const summary = useGroupSummary(group.id);
  useFreshGroup(group.id);
  const isOpen = mayDo(group, "administer");
  const to = (screen: "Invite" | "ImportResidents" | "Drills" | "EditGroup" | "AdminLog") => (): void =>
    navigation.navigate(screen, { groupId: group.id });

  return (
    <Screen>
      <Loaded query={summary}>
        {(counts) => (
          <>
            {isOpen && <FirstSteps group={group} openSheet={openSheet} progress={counts.firstSteps} />}
            <Counts counts={counts} groupId={group.id} />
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
                  subtitle="Your residents in Excel or a CSV file"
                  title="Invite from a list"
                />
              )}
              <ListRow
                chevron
                icon={Users}
                onPress={() => navigation.navigate("Roster", { groupId: group.id, list: "members" })}
                subtitle={`Find people by ${groupTypeWords[group.type].place.toLowerCase()}, promote or remove`}
                title="Roster"
              />
              <ExportRow group={group} />
            </RowCard>
            <RowCard label="Group">
              {isOpen && (
                <ListRow
                  chevron
                  icon={Pin}
                  onPress={() => openSheet(group.pin ? "pin" : "editPin")}
                  subtitle={group.pin ? readersWords(counts) : "Shown at the top, and notified to members"}
                  title={group.pin ? "Pinned notice" : "Pin a notice"}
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

function Counts({ groupId, counts }: { groupId: string; counts: GroupSummary }): ReactNode {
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

function ExportRow({ group }: { group: Group }): ReactNode {
  const download = useExportMembers();

  async function exportMembers(): Promise<void> {
    if (download.isPending) return;
    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    const bytes = await download.mutateAsync({ params: { id: group.id }, query: { timeZone } });
    await shareFile({
      name: `${group.name} members.csv`,
      mimeType: "text/csv",
      content: new Uint8Array(bytes),
    });
  }

  return (
    <ListRow
      icon={Download}
      onPress={() => void exportMembers().catch(toastFailure)}
      subtitle={download.isPending ? "Preparing the file…" : "Names and join dates, as a CSV file"}
      title="Export members"
    />
  );
}

function archiveQuestion({ name, archived }: Group): Question {
  return archived
    ? {
        title: `Unarchive ${name}?`,
        message: "It will carry alerts again, and its members will be told.",
        confirmLabel: "Unarchive",
      }
    : {
        title: `Archive ${name}?`,
        message:
          "It will carry no more alerts: nobody can call for help through it. Its members will be told, and can still read it. You can unarchive it later.",
        confirmLabel: "Archive",
        destructive: true,
      };
}

function ArchiveRow({ group }: { group: Group }): ReactNode {
  const confirm = useConfirm();
  const change = useChangeGroup();
  const { id, archived } = group;

  async function toggle(): Promise<void> {
    if (!(await confirm(archiveQuestion(group)))) return;
    await change.mutateAsync({ params: { id }, body: { archived: !archived } });
    toast(archived ? "The group is open again" : "The group is archived");
  }

  return (
    <ListRow
      icon={archived ? ArchiveRestore : Archive}
      onPress={() => void toggle().catch(toastFailure)}
      title={archived ? "Unarchive group" : "Archive group"}
      tone={archived ? "blue" : "danger"}
    />
  );
}
