import { errorMessage } from "@watch/client-core/platform/http/errors";
import { useChangeMember, useHandOver, useRoster } from "@watch/client-core/features/groups/admin-queries";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import type { RosterEntry } from "@watch/shared/contracts/group-admin";
import { t } from "@watch/shared/i18n/translate";
import { type ReactNode, useState } from "react";
import { RowCard } from "@/ui/Card";
import { useConfirm } from "@/ui/confirm";
import { Callout } from "@/ui/Callout";
import { Sheet } from "@/ui/Sheet";
import { EmptyState, LoadingState, PendingState } from "@/ui/States";
import { Text } from "@/ui/Text";
import { SearchField } from "@/ui/TextField";
import { toast } from "@/ui/toast";
import { useSearch } from "@/ui/use-search";
import { MemberRow, RoleChip } from "@/widgets/groups/MemberRow";
import { useInviteAction } from "@/widgets/groups/use-invite-action";
import { memberDetails, nobodyFound, promotionWarning } from "@/widgets/groups/words";
import type { GroupSheetProps } from "../sheets";
import { useExit } from "./use-exit";

const purposes = {
  promote: () => ({
    title: t("Name a second coordinator"),
    reason: t("Then the group carries on when you are away."),
    confirmLabel: t("Make coordinator"),
  }),
  handOver: () => ({
    title: t("Hand over the group"),
    reason: t("Choose who takes over. You stay on as a member."),
    confirmLabel: t("Hand over"),
  }),
  leave: () => ({
    title: t("Promote another member first"),
    reason: t(
      "You are the only coordinator, and a group must have one. Choose who takes over when you leave.",
    ),
    confirmLabel: t("Promote and leave"),
  }),
};

const nobodyElse = (): { title: string; hint: string } => ({
  title: t("Nobody else has joined yet"),
  hint: t("Invite people first, then come back here."),
});
const SHOWN = 8;

type SuccessorSheetProps = GroupSheetProps & { purpose: keyof typeof purposes };

/** Picks the member who becomes a coordinator. */
export function SuccessorSheet({ group, purpose, onClose }: SuccessorSheetProps): ReactNode {
  const { title, reason, confirmLabel } = purposes[purpose]();
  const myId = useAccount().userId;
  const confirm = useConfirm();
  const exit = useExit();
  const search = useSearch();
  const invite = useInviteAction(group);
  const roster = useRoster(group.id, { search: search.words, limit: SHOWN });
  const promotion = useChangeMember();
  const handOver = useHandOver();
  const [failure, setFailure] = useState<string>();
  const candidates = roster.data?.pages[0]?.items.filter(({ userId }) => userId !== myId);

  async function choose(member: RosterEntry): Promise<void> {
    const { userId, displayName } = member;
    const question = {
      title: t("Make {name} a coordinator?", { name: displayName }),
      message: promotionWarning(member),
      confirmLabel,
    };
    if (!(await confirm(question))) return;
    await (purpose === "promote"
      ? promotion.mutateAsync({ params: { id: group.id, userId }, body: { role: "coordinator" } })
      : handOver.mutateAsync({ params: { id: group.id }, body: { userId, leave: purpose === "leave" } }));
    onClose();
    if (purpose === "leave")
      exit(t("You have left {name}. {displayName} is its coordinator.", { name: group.name, displayName }));
    else toast(t("{name} is now a coordinator", { name: displayName }));
  }

  return (
    <Sheet onClose={onClose} title={title}>
      <Text>{reason}</Text>
      {failure ? <Callout kind="danger" message={failure} /> : null}
      {group.memberCount > SHOWN && <SearchField label={t("Search by name or address")} {...search.field} />}
      {promotion.isPending || handOver.isPending ? (
        <LoadingState label={t("Saving")} />
      ) : candidates?.length ? (
        <RowCard>
          {candidates.map((member) => (
            <MemberRow
              chevron
              key={member.userId}
              member={member}
              onPress={() => void choose(member).catch((error: unknown) => setFailure(errorMessage(error)))}
              subtitle={memberDetails(member)}
            >
              <RoleChip role={member.role} />
            </MemberRow>
          ))}
        </RowCard>
      ) : candidates ? (
        <EmptyState {...(search.words ? nobodyFound() : { ...nobodyElse(), action: invite })} />
      ) : (
        <PendingState query={roster} />
      )}
      {roster.hasNextPage && (
        <Text tone="muted" variant="secondary">
          {t("There are more. Search to find them.")}
        </Text>
      )}
    </Sheet>
  );
}
