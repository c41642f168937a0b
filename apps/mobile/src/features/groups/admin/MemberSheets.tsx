import { useNavigation } from "@react-navigation/native";
import { useChangeMember } from "@watch/client-core/features/groups/admin-queries";
import { useNewSheet } from "@watch/client-core/features/invitations/queries";
import { useSections } from "@watch/client-core/features/groups/section-queries";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import type { RosterEntry } from "@watch/shared/contracts/group-admin";
import type { Group } from "@watch/shared/contracts/groups";
import { mayDo } from "@watch/shared/rules/group-access";
import { groupTypeWords } from "@watch/shared/rules/group-types";
import BellOff from "lucide-react-native/icons/bell-off";
import BellRing from "lucide-react-native/icons/bell-ring";
import Layers from "lucide-react-native/icons/layers";
import MapPin from "lucide-react-native/icons/map-pin";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Printer from "lucide-react-native/icons/printer";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import ShieldOff from "lucide-react-native/icons/shield-off";
import Truck from "lucide-react-native/icons/truck";
import UserX from "lucide-react-native/icons/user-x";
import Pause from "lucide-react-native/icons/pause";
import type { ReactNode } from "react";
import { Chip } from "@/ui/Badge";
import { type Question, useConfirm } from "@/ui/confirm";
import { Sheet, type SheetAction } from "@/ui/Sheet";
import { Row } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { toast, toastError } from "@/ui/toast";
import { AddressSheet } from "@/widgets/groups/AddressSheet";
import { RoleChip } from "@/widgets/groups/MemberRow";
import { memberDetails, promotionWarning } from "@/widgets/groups/words";
import { PauseSheet } from "@/widgets/groups/PauseSheet";
import { pauseEnd } from "@/widgets/groups/pause-words";
import { useServerNow } from "@/widgets/use-server-now";
import { useBlockAction } from "@/widgets/blocks/use-block-action";
import { LastReachChip } from "./LastReachChip";
import { reachLooks, wakeLook } from "./reach";
import { RemovalSheet } from "./RemovalSheet";
import { PutInSectionSheet } from "./SectionSheets";
import Tag from "lucide-react-native/icons/tag";
import { t } from "@watch/shared/i18n/translate";
import { NamesakeMarkOf } from "@/widgets/groups/NameMarks";
import { TitleSheet } from "./TitleSheet";

export type Chosen = {
  entry: RosterEntry;
  step: "menu" | "title" | "address" | "section" | "pause" | "movedOut" | "remove";
};

function roleQuestion(entry: RosterEntry, isMe: boolean): Question {
  const { displayName, role } = entry;
  if (role === "member") {
    return {
      title: t("Make {name} a coordinator?", { name: displayName }),
      message: promotionWarning(entry),
      confirmLabel: t("Make coordinator"),
    };
  }
  return isMe
    ? {
        title: t("Step down as coordinator?"),
        message: t("You stay on as a member, and can no longer open Admin."),
        confirmLabel: t("Step down"),
      }
    : {
        title: t("Make {name} an ordinary member?", { name: displayName }),
        message: `${memberDetails(entry)}\n\n${t("They stay in the group, and can no longer open Admin.")}`,
        confirmLabel: t("Make an ordinary member"),
      };
}

function holdingQuestion({ displayName }: RosterEntry): Question {
  return {
    title: t("Send {name}'s alerts to coordinators only?", { name: displayName }),
    message: t(
      "Any coordinator can pass an alert on or close it. It goes to everyone by itself if no coordinator's phone can be rung, or none answers within a minute. They are told about this now.",
    ),
    confirmLabel: t("Coordinators only"),
  };
}

type MemberSheetsProps = { group: Group; chosen: Chosen | null; choose: (chosen: Chosen | null) => void };

/** Stays mounted with nobody chosen, since a confirmation stays open after its sheet closes. */
export function MemberSheets({ group, chosen, choose }: MemberSheetsProps): ReactNode {
  const navigation = useNavigation();
  const myId = useAccount().userId;
  const confirm = useConfirm();
  const sections = useSections(group.id);
  const change = useChangeMember();
  const newSheet = useNewSheet();
  const { blockAction, blockSheet } = useBlockAction();
  const now = useServerNow();
  if (!chosen) return blockSheet;

  const { entry, step } = chosen;
  const { userId, displayName } = entry;
  const isMe = userId === myId;
  const onClose = (): void => choose(null);
  const heading = { title: displayName, subtitle: memberDetails(entry), onClose };
  const pausedUntil = pauseEnd(entry, now);

  if (step === "pause")
    return <PauseSheet groupId={group.id} onClose={onClose} paused={Boolean(pausedUntil)} person={entry} />;
  if (step === "section")
    return (
      <PutInSectionSheet
        groupId={group.id}
        onClose={onClose}
        onDone={onClose}
        subtitle={displayName}
        userIds={[userId]}
      />
    );
  if (step === "title") return <TitleSheet entry={entry} groupId={group.id} onClose={onClose} />;
  if (step === "address") return <AddressSheet group={group} member={entry} {...heading} />;
  if (step !== "menu")
    return <RemovalSheet entry={entry} group={group} movedOut={step === "movedOut"} onClose={onClose} />;

  const promotes = entry.role === "member";
  const question = roleQuestion(entry, isMe);

  async function switchRole(): Promise<void> {
    if (!(await confirm(question))) return;
    await change.mutateAsync({
      params: { id: group.id, userId },
      body: { role: promotes ? "coordinator" : "member" },
    });
    toast(
      isMe
        ? t("You have stepped down")
        : promotes
          ? t("{displayName} is now a coordinator", { displayName })
          : t("{displayName} is now an ordinary member", { displayName }),
    );
    if (isMe) navigation.goBack();
  }

  const isHeld = entry.alertsToCoordinators === true;

  async function switchHolding(): Promise<void> {
    if (!isHeld && !(await confirm(holdingQuestion(entry)))) return;
    await change.mutateAsync({ params: { id: group.id, userId }, body: { alertsToCoordinators: !isHeld } });
    toast(
      isHeld
        ? t("{name}'s alerts go to everyone again", { name: displayName })
        : t("{name}'s alerts now go to coordinators only", { name: displayName }),
    );
  }

  async function makeNewSheet(): Promise<void> {
    const agreed = await confirm({
      title: t("Make a new sheet for {name}?", { name: displayName }),
      message: t(
        "The sheet starts a new account on another phone. When it is used, the old phone is taken out of this group. Their own chats and home address do not come along.",
      ),
      confirmLabel: t("Make the sheet"),
    });
    if (!agreed) return;
    const { name } = await newSheet.mutateAsync({ params: { id: group.id, userId } });
    toast(t("The sheet is ready. Tap it to print it."));
    navigation.navigate("Invitations", { groupId: group.id, search: name ?? "" });
  }

  const isOpen = mayDo(group, "administer");
  const offers: (SheetAction | false)[] = [
    !isMe && {
      label: t("Send a message"),
      icon: MessageCircle,
      onPress: () => navigation.navigate("Conversation", { userIds: [userId] }),
    },
    isOpen && {
      label: groupTypeWords(group.type)[entry.addressLabel ? "changePlace" : "addPlace"],
      icon: MapPin,
      onPress: () => choose({ entry, step: "address" }),
    },
    isOpen &&
      sections.length > 0 && {
        label: t("Put in a section"),
        hint: sections.find(({ id }) => id === entry.sectionId)?.name,
        icon: Layers,
        onPress: () => choose({ entry, step: "section" }),
      },
    isOpen &&
      !promotes && {
        label: entry.title ? t("Change title") : t("Add a title"),
        hint: entry.title ?? t("Such as Chair or Secretary"),
        icon: Tag,
        onPress: () => choose({ entry, step: "title" }),
      },
    (isOpen || promotes || isMe) && {
      label: question.confirmLabel,
      icon: promotes ? ShieldCheck : ShieldOff,
      onPress: () => void switchRole().catch(toastError),
    },
    isOpen &&
      promotes && {
        label: t("Pause posting"),
        hint: pausedUntil ? t("Paused until {time}", { time: pausedUntil }) : t("For a day or a week"),
        icon: Pause,
        onPress: () => choose({ entry, step: "pause" }),
      },
    !isMe && blockAction(entry),
    isOpen &&
      (promotes || isHeld) && {
        label: isHeld ? t("Let alerts go to everyone again") : t("Alerts go to coordinators only"),
        hint: isHeld ? undefined : t("For someone who sends false alerts"),
        icon: isHeld ? BellRing : BellOff,
        onPress: () => void switchHolding().catch(toastError),
      },
    isOpen &&
      !isMe &&
      entry.withoutEmail === true && {
        label: t("New sheet for a lost phone"),
        icon: Printer,
        onPress: () => void makeNewSheet().catch(toastError),
      },
    isOpen &&
      !isMe && {
        label: t("Moved out"),
        hint: t("They can join again with the code"),
        icon: Truck,
        onPress: () => choose({ entry, step: "movedOut" }),
      },
    isOpen &&
      !isMe && {
        label: t("Remove from group"),
        hint: t("They cannot come back until you allow it"),
        icon: UserX,
        destructive: true,
        onPress: () => choose({ entry, step: "remove" }),
      },
  ];

  return (
    <Sheet actions={offers.filter((offer) => offer !== false)} {...heading}>
      <Row gap="xs" wrap>
        <RoleChip role={entry.role} title={entry.title} />
        <NamesakeMarkOf userId={userId} />
        {isHeld && <Chip kind="warning" label={t("Alerts to coordinators")} />}
        <Chip {...wakeLook(entry.waysToWake)} />
        <LastReachChip reach={entry.lastReach} />
      </Row>
      <Text tone="muted" variant="secondary">
        {reachLooks[entry.lastReach]().meaning}
      </Text>
    </Sheet>
  );
}
