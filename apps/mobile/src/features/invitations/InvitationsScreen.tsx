import { useNavigation } from "@react-navigation/native";
import { useInvitationCounts, useInvitations } from "@watch/client-core/features/invitations/queries";
import type { Group } from "@watch/shared/contracts/groups";
import { type InvitationFilter, invitationStatus } from "@watch/shared/contracts/invitations";
import { t } from "@watch/shared/i18n/translate";
import { mayDo } from "@watch/shared/rules/group-access";
import Mail from "lucide-react-native/icons/mail";
import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { space } from "@/theme/scales";
import { Chip } from "@/ui/Badge";
import { ChoiceChip } from "@/ui/ChoiceChips";
import { ListRow } from "@/ui/ListRow";
import { PagedList } from "@/ui/PagedList";
import { FixedScreen } from "@/ui/Screen";
import { Row, Stack } from "@/ui/Stack";
import type { EmptyStateProps } from "@/ui/States";
import { SearchField } from "@/ui/TextField";
import { useSearch } from "@/ui/use-search";
import type { ScreenProps } from "@/navigation/routes";
import { ForCoordinator } from "./ForCoordinator";
import { InvitationProgress } from "./InvitationProgress";
import { useInvitationSheet } from "./use-invitation-sheet";
import { invitationWords, invitedTotal, statusLooks } from "./words";

/** Accepted invitations no longer hold a name or address, so they are counted and not listed. */
const listedStatuses = invitationStatus.exclude(["accepted"]).options;

export function InvitationsScreen({ route }: ScreenProps<"Invitations">): ReactNode {
  return (
    <ForCoordinator action="readAdmin" groupId={route.params.groupId}>
      {(group) => <InvitationList group={group} key={route.params.search} wanted={route.params.search} />}
    </ForCoordinator>
  );
}

function InvitationList({ group, wanted }: { group: Group; wanted?: string }): ReactNode {
  const navigation = useNavigation();
  const [chosenFilter, setFilter] = useState<InvitationFilter>("unaccepted");
  const search = useSearch(wanted);
  const counts = useInvitationCounts(group.id).data;
  const statuses = listedStatuses.filter((status) => counts?.[status]);
  const filter = statuses.find((status) => status === chosenFilter) ?? "unaccepted";
  const invitations = useInvitations(group.id, filter, search.words);
  const { sheet, open } = useInvitationSheet(group);
  const mayInvite = mayDo(group, "administer");

  const { refetch } = invitations;
  // The counts are polled while mail goes out, and the rows follow them.
  useEffect(() => {
    if (counts) void refetch();
  }, [refetch, counts]);

  const empty: EmptyStateProps = search.words
    ? {
        title: t("Nobody matches"),
        hint: t("Try another spelling. Whoever has accepted is in the member list instead."),
      }
    : {
        icon: Mail,
        title: counts?.accepted ? t("Everyone has accepted") : t("Nobody has been invited yet"),
        hint: t("Type a few e-mail addresses, or use your association’s spreadsheet."),
        action: mayInvite
          ? {
              label: t("Invite by e-mail or list"),
              onPress: () => navigation.navigate("ImportResidents", { groupId: group.id }),
            }
          : undefined,
      };

  const header = (
    <Stack padded style={styles.header}>
      {counts && invitedTotal(counts) > 0 && <InvitationProgress counts={counts} group={group} />}
      {statuses.length > 0 && <SearchField label={t("Search the invitations")} {...search.field} />}
      {statuses.length > 1 && (
        <Row wrap>
          {statuses.map((status) => (
            <ChoiceChip
              key={status}
              label={`${statusLooks()[status].label} ${counts?.[status]}`}
              onPress={() => setFilter(status === filter ? "unaccepted" : status)}
              selected={status === filter}
            />
          ))}
        </Row>
      )}
    </Stack>
  );

  return (
    <FixedScreen wide>
      <PagedList
        empty={empty}
        header={header}
        keyOf={({ id }) => id}
        query={invitations}
        renderItem={(invitation) => (
          <ListRow
            onPress={mayInvite ? () => open(invitation) : undefined}
            trailing={
              <Chip
                kind={statusLooks()[invitation.status].kind}
                label={statusLooks()[invitation.status].label}
              />
            }
            {...invitationWords(invitation)}
          />
        )}
      />
      {sheet}
    </FixedScreen>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: space.lg, paddingBottom: space.sm } });
