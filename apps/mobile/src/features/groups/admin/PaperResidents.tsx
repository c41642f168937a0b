import { useNavigation } from "@react-navigation/native";
import type { useResidentsOnPaper } from "@watch/client-core/features/invitations/queries";
import { t } from "@watch/shared/i18n/translate";
import type { ReactNode } from "react";
import { space } from "@/theme/scales";
import { Avatar } from "@/ui/Avatar";
import { Chip } from "@/ui/Badge";
import { Link } from "@/ui/Button";
import { ListRow } from "@/ui/ListRow";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";

/** The rest of the building, under the roster's members. */
export function PaperResidents({ query }: { query: ReturnType<typeof useResidentsOnPaper> }): ReactNode {
  const navigation = useNavigation();
  const residents = query.data?.pages.flatMap(({ items }) => items) ?? [];
  return (
    <>
      <Stack gap="none" padded style={{ paddingTop: space.xl, paddingBottom: space.sm }}>
        <Text variant="subheading">{t("Not in the app")}</Text>
        <Text tone="muted" variant="secondary">
          {t("They were invited and have not joined. Alerts do not reach them.")}
        </Text>
      </Stack>
      {residents.map(({ id, groupId, name, address }) => (
        <ListRow
          key={id}
          leading={<Avatar name={name ?? "?"} shape="round" />}
          onPress={() => navigation.navigate("Invitations", { groupId, search: name ?? address ?? "" })}
          subtitle={address ?? undefined}
          title={name ?? t("No name")}
          trailing={<Chip kind="muted" label={t("On paper")} />}
        />
      ))}
      {query.hasNextPage && (
        <Link centred label={t("Show more")} onPress={() => void query.fetchNextPage()} />
      )}
    </>
  );
}
