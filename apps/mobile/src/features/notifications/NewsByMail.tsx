import { useMe } from "@watch/client-core/features/accounts/queries";
import { useChooseNewsMail, useNewsMail } from "@watch/client-core/features/notifications/queries";
import { t } from "@watch/shared/i18n/translate";
import { frequencyWords, stillMailedWords } from "@watch/shared/rules/news";
import type { ReactNode } from "react";
import { space } from "@/theme/scales";
import { RowCard } from "@/ui/Card";
import { ChoiceChip } from "@/ui/ChoiceChips";
import { Row, Stack } from "@/ui/Stack";
import { PendingState } from "@/ui/States";
import { Text } from "@/ui/Text";
import { toastError } from "@/ui/toast";

const choices = [
  { frequency: "soon", label: () => t("Soon") },
  { frequency: "daily", label: () => t("Daily") },
  { frequency: "never", label: () => t("Never") },
] as const;

export function NewsByMail(): ReactNode {
  const query = useNewsMail();
  const change = useChooseNewsMail();
  const chosen = change.isPending ? change.variables.body.frequency : query.data?.frequency;
  if (!useMe().data?.email) return null;
  if (!chosen) return <PendingState query={query} />;

  return (
    <RowCard label={t("News by e-mail")}>
      <Stack gap="sm" style={{ padding: space.lg }}>
        <Row aria-label={t("News by e-mail")} role="radiogroup" wrap>
          {choices.map(({ frequency, label }) => (
            <ChoiceChip
              key={frequency}
              label={label()}
              onPress={() => change.mutate({ body: { frequency } }, { onError: toastError })}
              role="radio"
              selected={frequency === chosen}
            />
          ))}
        </Row>
        <Text variant="secondary">{frequencyWords[chosen]()}</Text>
        <Text tone="muted" variant="secondary">
          {stillMailedWords()}
        </Text>
      </Stack>
    </RowCard>
  );
}
