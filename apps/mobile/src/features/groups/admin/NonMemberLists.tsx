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
    ? "When someone asks to join, you are notified and they show here."
    : "People with the code join at once. To approve each one, turn that on under Edit group.";
  return (
    <PagedList
      empty={{ icon: Hourglass, title: "Nobody is waiting", hint, action: useInviteAction(group) }}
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
  const particulars = dotted(addressLabel ?? "No address given", `Asked ${dateWords(since)}`);
  const sending = decision.isPending ? decision.variables.body.approve : undefined;

  async function decide(approve: boolean): Promise<void> {
    const question = {
      title: `Decline ${displayName}?`,
      message: `${particulars}\n\nThey will be told, and can ask again.`,
      confirmLabel: "Decline",
      destructive: true,
    };
    if (decision.isPending || !(approve || (await confirm(question)))) return;
    await decision.mutateAsync({ params: { id: group.id, userId }, body: { approve } });
    toast(approve ? `${displayName} is now a member` : `${displayName} was declined`);
  }

  return (
    <NonMemberRow group={group} particulars={particulars} person={person}>
      <Button
        busy={sending === true}
        label="Approve"
        onPress={() => void decide(true).catch(toastError)}
        size="small"
        spokenLabel={`Approve ${displayName}`}
      />
      <Button
        busy={sending === false}
        kind="outline"
        label="Decline"
        onPress={() => void decide(false).catch(toastError)}
        size="small"
        spokenLabel={`Decline ${displayName}`}
      />
    </NonMemberRow>
  );
}

export function RemovedList({ group }: { group: Group }): ReactNode {
  return (
    <PagedList
      empty={{
        icon: UserX,
        title: "Nobody is barred",
        hint: "Someone you remove is listed here, and cannot join again until you allow it.",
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
  const particulars = dotted(addressLabel, `Removed ${dateWords(since)}`);

  async function allow(): Promise<void> {
    const sure = await confirm({
      title: `Allow ${displayName} back?`,
      message: `${particulars}\n\nThey will be told that they may join again, with the group's code.`,
      confirmLabel: "Allow back",
    });
    if (!sure) return;
    await allowing.mutateAsync({ params: { id: group.id, userId } });
    toast(`${displayName} may join again`);
  }

  return (
    <NonMemberRow group={group} particulars={particulars} person={person}>
      <Button
        busy={allowing.isPending}
        kind="outline"
        label="Allow back"
        onPress={() => void allow().catch(toastError)}
        size="small"
        spokenLabel={`Allow back ${displayName}`}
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
