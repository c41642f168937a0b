import { errorMessage } from "@watch/client-core/platform/http/errors";
import { useRemoveMember } from "@watch/client-core/features/groups/admin-queries";
import type { RosterEntry } from "@watch/shared/contracts/group-admin";
import type { Group } from "@watch/shared/contracts/groups";
import { RECENT_POST_DAYS } from "@watch/shared/limits";
import { type ReactNode, useState } from "react";
import { Button } from "@/ui/Button";
import { RowCard } from "@/ui/Card";
import { Callout } from "@/ui/Callout";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";
import { toast } from "@/ui/toast";
import { CheckRow } from "@/ui/ToggleRows";
import { memberDetails } from "@/widgets/groups/words";
import { t } from "@watch/shared/i18n/translate";

type RemovalSheetProps = { group: Group; entry: RosterEntry; movedOut: boolean; onClose: () => void };

export function RemovalSheet({ group, entry, movedOut, onClose }: RemovalSheetProps): ReactNode {
  const { userId, displayName } = entry;
  const removal = useRemoveMember();
  const [regenerateCode, setRegenerateCode] = useState(false);
  const [deletePosts, setDeletePosts] = useState(false);

  function remove(): void {
    const query = {
      movedOut: String(movedOut),
      regenerateCode: String(regenerateCode),
      deletePosts: String(deletePosts),
    };
    const onSuccess = (): void => {
      toast(
        regenerateCode
          ? t("{displayName} is no longer in the group, and it has a new code", { displayName })
          : t("{displayName} is no longer in the group", { displayName }),
      );
      onClose();
    };
    removal.mutate({ params: { id: group.id, userId }, query }, { onSuccess });
  }

  const footer = (
    <>
      {removal.error && <Callout kind="danger" message={errorMessage(removal.error)} />}
      <Button
        busy={removal.isPending}
        kind="danger"
        label={movedOut ? t("Mark as moved out") : t("Remove {name}", { name: displayName })}
        onPress={remove}
      />
    </>
  );

  return (
    <Sheet
      footer={footer}
      onClose={onClose}
      subtitle={memberDetails(entry)}
      title={
        movedOut
          ? t("Has {name} moved out?", { name: displayName })
          : t("Remove {name}?", { name: displayName })
      }
    >
      <Text>
        {t("They lose the group's alerts, feed, chat and events at once, and are told.")}{" "}
        {movedOut
          ? t("They can join again with the code.")
          : t(
              "No code lets their account back in until a coordinator allows it. Any invitations that they sent stop working.",
            )}
      </Text>
      <RowCard>
        <CheckRow
          checked={regenerateCode}
          onChange={setRegenerateCode}
          subtitle={t(
            "Stops them using the old one from another account. Posters and shared links stop working too.",
          )}
          title={t("Also make a new code")}
        />
        {!movedOut && (
          <CheckRow
            checked={deletePosts}
            onChange={setDeletePosts}
            subtitle={t(
              "Their messages, comments, reports and burglar alarm notices of the last {days, plural, one {day} other {# days}}, and their events.",
              { days: RECENT_POST_DAYS },
            )}
            title={t("Also delete their recent posts")}
          />
        )}
      </RowCard>
      <Button kind="grey" label={t("Cancel")} onPress={onClose} />
    </Sheet>
  );
}
