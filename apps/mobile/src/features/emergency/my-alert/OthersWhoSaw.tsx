import { useResponders } from "@watch/client-core/features/alerts/queries";
import type { Responder } from "@watch/shared/contracts/alerts";
import type { AlertId } from "@watch/shared/contracts/ids";
import { t } from "@watch/shared/i18n/translate";
import Ban from "lucide-react-native/icons/ban";
import Eye from "lucide-react-native/icons/eye";
import type { ReactNode } from "react";
import { RowCard } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { Text } from "@/ui/Text";

function Names({ people }: { people: Responder[] }): ReactNode {
  return <Text variant="message">{people.map(({ displayName }) => displayName).join(", ")}</Text>;
}

/** For the sender alone: those who have seen the alert and are not helping. */
export function OthersWhoSaw({ alertId }: { alertId: AlertId }): ReactNode {
  const query = useResponders(alertId);
  const all = query.data?.pages.flatMap(({ items }) => items) ?? [];
  const cannot = all.filter(({ answer }) => answer === "cannot_help");
  const silent = all.filter(({ answer, called112 }) => answer === null && !called112);
  if (cannot.length + silent.length === 0 && !query.hasNextPage) return null;
  return (
    <RowCard label={t("Who else has seen it")}>
      {cannot.length > 0 && (
        <ListRow icon={Ban} title={t("Cannot help")}>
          <Names people={cannot} />
        </ListRow>
      )}
      {silent.length > 0 && (
        <ListRow icon={Eye} title={t("No answer yet")}>
          <Names people={silent} />
        </ListRow>
      )}
      {query.hasNextPage && (
        <ListRow large onPress={() => void query.fetchNextPage()} title={t("Show more names")} />
      )}
    </RowCard>
  );
}
