import { checklistWrite } from "@watch/client-core/features/checklists/writes";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import { discardWrite, resendWrite, useQueuedWrites } from "@watch/client-core/platform/write-queue/queue";
import type { ChecklistId } from "@watch/shared/contracts/ids";
import { t } from "@watch/shared/i18n/translate";
import type { ReactNode } from "react";
import { Button } from "@/ui/Button";
import { Callout } from "@/ui/Callout";
import { Row } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { toastError } from "@/ui/toast";
import { stepWords } from "./checklist-words";

/** The changes that the server rejected, for one checklist or for all. */
export function FailedChanges({ checklistId }: { checklistId?: ChecklistId }): ReactNode {
  const account = useAccount();
  return useQueuedWrites(checklistWrite)
    .filter(
      ({ error, payload }) => error !== null && (checklistId ?? payload.checklistId) === payload.checklistId,
    )
    .map((write) => (
      <Callout
        key={write.id}
        kind="danger"
        message={write.error ?? ""}
        title={t("Not saved in “{title}”", { title: write.payload.title })}
      >
        <Text selectable variant="message">
          {stepWords(write.payload.step)}
        </Text>
        <Row wrap>
          <Button
            kind="outline"
            label={t("Try again")}
            onPress={() => void resendWrite(account, write, write.payload).catch(toastError)}
            size="small"
          />
          <Button
            kind="danger"
            label={t("Discard")}
            onPress={() => void discardWrite(account, checklistWrite, write).catch(toastError)}
            size="small"
          />
        </Row>
      </Callout>
    ));
}
