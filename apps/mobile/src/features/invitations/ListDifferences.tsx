import { useApplyListChanges } from "@watch/client-core/features/invitations/queries";
import { errorMessage } from "@watch/client-core/platform/http/errors";
import type { GroupId } from "@watch/shared/contracts/ids";
import { listChanges, type ListComparison } from "@watch/shared/contracts/resident-lists";
import { t } from "@watch/shared/i18n/translate";
import { type ReactNode, useState } from "react";
import { Button } from "@/ui/Button";
import { Callout } from "@/ui/Callout";
import { useConfirm } from "@/ui/confirm";
import { Screen } from "@/ui/Screen";
import { Row, Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { toast } from "@/ui/toast";
import { CheckRow } from "@/ui/ToggleRows";
import type { Difference, Differences } from "./list-differences";
import { Outcome } from "./Outcome";

type Props = {
  groupId: GroupId;
  list: ListComparison;
  differences: Differences;
  onDone: (changed: boolean) => void;
};

function placeWords(difference: Difference): string {
  const { addressLabel, section } = "to" in difference ? difference.to : {};
  const place = [difference.addressLabel, addressLabel].filter(Boolean).join(" → ");
  return [place, section && t("Section: {section}", { section })].filter(Boolean).join(" · ");
}

/** Who has left or moved, going by a new list. Nothing changes until it is ticked and confirmed. */
export function ListDifferences({ groupId, list, differences, onDone }: Props): ReactNode {
  const apply = useApplyListChanges();
  const confirm = useConfirm();
  const [ticked, setTicked] = useState<ReadonlySet<Difference>>(new Set());
  const isTicked = (one: Difference): boolean => ticked.has(one);

  function tick(some: Difference[], checked: boolean): void {
    setTicked(new Set(checked ? [...ticked, ...some] : [...ticked].filter((one) => !some.includes(one))));
  }

  async function save(): Promise<void> {
    const body = listChanges.parse({
      leavers: list.leavers.filter(isTicked),
      movers: list.movers.filter(isTicked),
      invitedLeavers: list.invitedLeavers.filter(isTicked),
      invitedMovers: list.invitedMovers.filter(isTicked),
    });
    const updated = body.movers.length + body.invitedMovers.length;
    const consequences = [
      body.leavers.length > 0 &&
        t(
          "Members to move out: {count}. They are told, and get no more alerts from this group. They can join again with the code.",
          { count: body.leavers.length },
        ),
      body.invitedLeavers.length > 0 &&
        t("Invitations to end: {count}.", { count: body.invitedLeavers.length }),
      updated > 0 && t("Addresses or sections to change: {count}.", { count: updated }),
    ];
    const agreed = await confirm({
      title: t("Update the member list?"),
      message: consequences.filter(Boolean).join("\n\n"),
      confirmLabel: t("Update the member list"),
      destructive: body.leavers.length > 0,
    });
    if (!agreed) return;
    apply.mutate(
      { params: { id: groupId }, body },
      {
        onSuccess() {
          toast(t("The member list is updated"));
          onDone(true);
        },
      },
    );
  }

  function card(label: string, items: Difference[]): ReactNode {
    const all = (
      <CheckRow
        checked={items.every(isTicked)}
        onChange={(checked) => tick(items, checked)}
        title={t("Tick all {count}", { count: items.length })}
        tone="blue"
      />
    );
    return (
      <Outcome
        head={items.length > 2 && all}
        items={items}
        label={label}
        unfolded={items !== differences.filledIn}
      >
        {(one, index) => (
          <CheckRow
            checked={isTicked(one)}
            detail={"invitationId" in one ? t("Not joined") : undefined}
            key={index}
            onChange={(checked) => tick([one], checked)}
            subtitle={placeWords(one)}
            title={one.displayName}
          />
        )}
      </Outcome>
    );
  }

  return (
    <Screen
      footer={
        <>
          {apply.error && <Callout kind="danger" message={errorMessage(apply.error)} />}
          <Row wrap>
            <Button
              disabled={apply.isPending}
              grow
              kind="grey"
              label={t("Not now")}
              onPress={() => onDone(false)}
            />
            <Button
              busy={apply.isPending}
              disabled={ticked.size === 0}
              grow
              label={t("Update ({count})", { count: ticked.size })}
              onPress={() => void save()}
            />
          </Row>
        </>
      }
      wide
    >
      <Stack gap="xs">
        <Text variant="heading">{t("Who has left or moved?")}</Text>
        <Text>
          {t(
            "Tick only those you are sure of. Partners and lodgers are often on no list, and some people use another name.",
          )}
        </Text>
      </Stack>
      {card(t("Not on this list: tick to move out"), differences.gone)}
      {card(t("New address: tick to update"), differences.moved)}
      {card(t("Address or section to fill in"), differences.filledIn)}
    </Screen>
  );
}
