import type { GroupSummary } from "@watch/shared/contracts/group-admin";
import type { Group } from "@watch/shared/contracts/groups";
import { t } from "@watch/shared/i18n/translate";
import { mayDo } from "@watch/shared/rules/group-access";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import MailCheck from "lucide-react-native/icons/mail-check";
import Megaphone from "lucide-react-native/icons/megaphone";
import Pencil from "lucide-react-native/icons/pencil";
import Pin from "lucide-react-native/icons/pin";
import ScrollText from "lucide-react-native/icons/scroll-text";
import Table from "lucide-react-native/icons/table";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { RouteName } from "@/navigation/routes";
import type { Glyph } from "@/ui/Icon";
import { dotted } from "@/widgets/groups/words";

export type Tool = {
  screen: RouteName;
  params: object;
  about: "people" | "group";
  icon: Glyph;
  title: string;
  hint?: string;
};

export function headCount({ joined, invited, waiting }: GroupSummary): string {
  return dotted(
    t("{joined, plural, one {# joined} other {# joined}}", { joined }),
    t("{invited, plural, one {# invited} other {# invited}}", { invited }),
    t("{waiting, plural, one {# waiting} other {# waiting}}", { waiting }),
  );
}

/** The coordinator's screens: rows in Admin on a phone, and the group's pane in a wide window. */
export function toolsOf(group: Group, counts: GroupSummary | undefined): Tool[] {
  const isOpen = mayDo(group, "administer");
  const params = { groupId: group.id };
  const forPeople = { about: "people", params } as const;
  const forGroup = { about: "group", params } as const;
  const tools: (Tool | false)[] = [
    {
      ...forPeople,
      screen: "Roster",
      params: { ...params, list: "members" },
      icon: Table,
      title: t("Member list"),
      hint: counts && headCount(counts),
    },
    isOpen && {
      ...forPeople,
      screen: "Invite",
      icon: UserPlus,
      title: t("Invite people"),
      hint: t("By code, link, QR code or poster"),
    },
    isOpen && {
      ...forPeople,
      screen: "ImportResidents",
      icon: FileSpreadsheet,
      title: t("Invite by e-mail or list"),
      hint: t("Your spreadsheet also shows who has left or moved"),
    },
    Boolean(counts?.invited) && {
      ...forPeople,
      screen: "Invitations",
      icon: MailCheck,
      title: t("Invitations"),
      hint: t("Who has not joined yet"),
    },
    isOpen && {
      ...forGroup,
      screen: "Noticeboard",
      icon: Pin,
      title: t("Noticeboard"),
      hint: t("Post notices, and see who has read them"),
    },
    {
      ...forGroup,
      screen: "Drills",
      icon: Megaphone,
      title: t("Drills"),
      hint: t("Test whom an alert reaches"),
    },
    isOpen && {
      ...forGroup,
      screen: "EditGroup",
      icon: Pencil,
      title: t("Edit group"),
      hint: t("Name, rules, approval and emergency instructions"),
    },
    { ...forGroup, screen: "AdminLog", icon: ScrollText, title: t("Admin log"), hint: t("Who did what") },
  ];
  return tools.filter((tool) => tool !== false);
}
