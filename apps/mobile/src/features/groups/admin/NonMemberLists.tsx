import {
  useAllowBack,
  useAnswerRequest,
  useRemovedPeople,
  useWaitingPeople,
} from "@watch/client-core/features/groups/admin-queries";
import type { NonMember } from "@watch/shared/contracts/group-admin";
import type { Group } from "@watch/shared/contracts/groups";
import { mayDo } from "@watch/shared/rules/group-access";
import Hourglass from "lucide-react-native/icons/hourglass";
import UserX from "lucide-react-native/icons/user-x";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/theme/scales";
import { Button } from "@/ui/Button";
import { useConfirm } from "@/ui/confirm";
import { PagedList } from "@/ui/PagedList";
import { Row } from "@/ui/Stack";
import { toast, toastError } from "@/ui/toast";
import { useCramped } from "@/ui/use-cramped";
import { MemberRow } from "@/widgets/groups/MemberRow";
import { useInviteAction } from "@/widgets/groups/use-invite-action";
import { dateWords, dotted } from "@/widgets/groups/words";
import { t } from "@watch/shared/i18n/translate";

type PersonProps = { group: Group; person: NonMember };

/** The buttons stand beside the name where there is room, and under it where there is not. */
function NonMemberRow({
  group,
  person,
  particulars,
  children,
}: PersonProps & { particulars: string; children: ReactNode }): ReactNode {
  const cramped = useCramped();
  return (
    <Row gap="none" style={styles.row} wrap>
      <View style={styles.person}>
        <MemberRow member={person} subtitle={particulars} />
      </View>
      {mayDo(group, "administer") && (
        <Row style={[styles.buttons, !cramped && styles.underName]} wrap>
          {children}
        </Row>
      )}
    </Row>
  );
}

export function WaitingList({ group }: { group: Group }): ReactNode {
  const hint = group.approvalRequired
    ? t("When someone asks to join, you are notified and they show here.")
    : t("People with the code join at once. To approve each one, turn that on under Edit group.");
  return (
    <PagedList
      empty={{ icon: Hourglass, title: t("Nobody is waiting"), hint, action: useInviteAction(group) }}
      keyOf={({ userId }: NonMember) => userId}
      query={useWaitingPeople(group.id)}
      renderItem={(person) => <Request group={group} key={person.userId} person={person} />}
    />
  );
}

function Request({ group, person }: PersonProps): ReactNode {
  const { userId, displayName, addressLabel, since } = person;
  const confirm = useConfirm();
  const decision = useAnswerRequest();
  const particulars = dotted(
    addressLabel ?? t("No address given"),
    t("Asked {date}", { date: dateWords(since) }),
  );
  const sending = decision.isPending ? decision.variables.body.approve : undefined;

  async function decide(approve: boolean): Promise<void> {
    const question = {
      title: t("Decline {name}?", { name: displayName }),
      message: `${particulars}\n\n${t("They will be told, and can ask again.")}`,
      confirmLabel: t("Decline"),
      destructive: true,
    };
    if (decision.isPending || !(approve || (await confirm(question)))) return;
    await decision.mutateAsync({ params: { id: group.id, userId }, body: { approve } });
    toast(
      approve
        ? t("{name} is now a member", { name: displayName })
        : t("{name} was declined", { name: displayName }),
    );
  }

  return (
    <NonMemberRow group={group} particulars={particulars} person={person}>
      <Button
        busy={sending === true}
        label={t("Approve")}
        onPress={() => void decide(true).catch(toastError)}
        size="small"
        spokenLabel={t("Approve {name}", { name: displayName })}
      />
      <Button
        busy={sending === false}
        kind="outline"
        label={t("Decline")}
        onPress={() => void decide(false).catch(toastError)}
        size="small"
        spokenLabel={t("Decline {name}", { name: displayName })}
      />
    </NonMemberRow>
  );
}

export function RemovedList({ group }: { group: Group }): ReactNode {
  return (
    <PagedList
      empty={{
        icon: UserX,
        title: t("Nobody is barred"),
        hint: t("Someone you remove is listed here, and cannot join again until you allow it."),
      }}
      keyOf={({ userId }: NonMember) => userId}
      query={useRemovedPeople(group.id)}
      renderItem={(person) => <Removed group={group} key={person.userId} person={person} />}
    />
  );
}

function Removed({ group, person }: PersonProps): ReactNode {
  const { userId, displayName, addressLabel, since } = person;
  const confirm = useConfirm();
  const allowing = useAllowBack();
  const particulars = dotted(addressLabel, t("Removed {date}", { date: dateWords(since) }));

  async function allow(): Promise<void> {
    const sure = await confirm({
      title: t("Allow {name} back?", { name: displayName }),
      message: `${particulars}\n\n${t("They will be told that they may join again, with the group's code.")}`,
      confirmLabel: t("Allow back"),
    });
    if (!sure) return;
    await allowing.mutateAsync({ params: { id: group.id, userId } });
    toast(t("{name} may join again", { name: displayName }));
  }

  return (
    <NonMemberRow group={group} particulars={particulars} person={person}>
      <Button
        busy={allowing.isPending}
        kind="outline"
        label={t("Allow back")}
        onPress={() => void allow().catch(toastError)}
        size="small"
        spokenLabel={t("Allow back {name}", { name: displayName })}
      />
    </NonMemberRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: space.sm },
  person: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
  buttons: { flexShrink: 1, paddingHorizontal: space.lg },
  underName: { paddingLeft: 64 },
});
