import { useBlock, useBlockedPeople, useUnblock } from "@watch/client-core/features/blocks/queries";
import { errorMessage } from "@watch/client-core/platform/http/errors";
import type { NamedPerson } from "@watch/shared/contracts/sharing";
import { t } from "@watch/shared/i18n/translate";
import { type ReactNode, useState } from "react";
import { Button } from "@/ui/Button";
import { Callout } from "@/ui/Callout";
import { RowCard } from "@/ui/Card";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";
import { toast } from "@/ui/toast";
import { SwitchRow } from "@/ui/ToggleRows";

/** Blocks someone, or shows the block that there is. */
export function BlockSheet({ person, onClose }: { person: NamedPerson; onClose: () => void }): ReactNode {
  const { userId, displayName } = person;
  const existing = useBlockedPeople().data?.items.find((blocked) => blocked.userId === userId);
  const block = useBlock();
  const unblock = useUnblock();
  const [wantsAlerts, setWantsAlerts] = useState(true);
  const params = { userId };
  const error = block.error ?? unblock.error;

  const closingWith = (words: string): { onSuccess: () => void } => ({
    onSuccess() {
      toast(words);
      onClose();
    },
  });

  const footer = (
    <>
      {error && <Callout kind="danger" message={errorMessage(error)} />}
      {existing ? (
        <Button
          busy={unblock.isPending}
          kind="outline"
          label={t("Unblock")}
          onPress={() =>
            unblock.mutate({ params }, closingWith(t("{name} is no longer blocked", { name: displayName })))
          }
        />
      ) : (
        <Button
          busy={block.isPending}
          kind="danger"
          label={t("Block", {}, "verb")}
          onPress={() =>
            block.mutate(
              { params, body: { receiveAlerts: wantsAlerts } },
              closingWith(t("{name} is blocked", { name: displayName })),
            )
          }
        />
      )}
    </>
  );

  return (
    <Sheet
      footer={footer}
      onClose={onClose}
      title={
        existing ? t("{name} is blocked", { name: displayName }) : t("Block {name}?", { name: displayName })
      }
    >
      <Text>
        {t(
          "They get none of your alerts, answers or posts, old or new. Their messages and posts do not reach you. They are not told.",
        )}
      </Text>
      <Text tone="muted" variant="secondary">
        {t(
          "They still see your name and photo among the members. They may notice that your earlier posts are gone.",
        )}
      </Text>
      <Callout
        message={t(
          "They still see your address in the member list, and can pause or remove you. If someone complains about your post, they learn that, but cannot read it. Their notices to the group still reach you.",
        )}
        title={t("If they are a coordinator")}
      />
      <RowCard>
        <SwitchRow
          checked={existing?.receiveAlerts ?? wantsAlerts}
          onChange={
            existing ? (receiveAlerts) => block.mutate({ params, body: { receiveAlerts } }) : setWantsAlerts
          }
          subtitle={t("They never see your answer.")}
          title={t("Get their emergency alerts")}
        />
      </RowCard>
    </Sheet>
  );
}
