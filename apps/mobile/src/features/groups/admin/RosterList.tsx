import { useGroupSummary, useRoster } from "@watch/client-core/features/groups/admin-queries";
import { useResidentsOnPaper } from "@watch/client-core/features/invitations/queries";
import type { RosterEntry, RosterOrder } from "@watch/shared/contracts/group-admin";
import type { Group } from "@watch/shared/contracts/groups";
import { groupTypeWords } from "@watch/shared/rules/group-types";
import { type ReactNode, useState } from "react";
import { useWindowDimensions } from "react-native";
import { Button, Link } from "@/ui/Button";
import { ChoiceChips } from "@/ui/ChoiceChips";
import { PagedList } from "@/ui/PagedList";
import { Sheet } from "@/ui/Sheet";
import { Row, Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { SearchField } from "@/ui/TextField";
import { useSearch } from "@/ui/use-search";
import { useFreshGroup } from "@/widgets/groups/use-fresh-group";
import { countOf, dotted, nobodyFound } from "@/widgets/groups/words";
import { type Chosen, MemberSheets } from "./MemberSheets";
import { PaperResidents } from "./PaperResidents";
import { RosterRow, TableHead } from "./RosterRow";

const TABLE_FROM_WIDTH = 840;

const filters = [
  { value: "everyone", label: "Everyone" },
  { value: "coordinators", label: "Coordinators" },
  { value: "missed", label: "App not reached" },
] as const;

export function RosterList({ group }: { group: Group }): ReactNode {
  const { place } = groupTypeWords[group.type];
  const { width, fontScale } = useWindowDimensions();
  const asTable = width / fontScale >= TABLE_FROM_WIDTH;
  const search = useSearch();
  const [order, setOrder] = useState<RosterOrder>("name");
  const [filter, setFilter] = useState<(typeof filters)[number]["value"]>("everyone");
  const [arranging, setArranging] = useState(false);
  const [chosen, choose] = useState<Chosen | null>(null);
  const only = filter === "everyone" ? undefined : filter;
  const roster = useRoster(group.id, { search: search.words, order, only });
  useFreshGroup(group.id);
  const onPaper = useResidentsOnPaper(group.id, { search: search.words });
  const showsPaper =
    only !== "coordinators" && !roster.hasNextPage && Boolean(onPaper.data?.pages[0]?.items.length);
  const counts = useGroupSummary(group.id).data;
  const orders = [
    { value: "name", label: "Name" },
    { value: "address", label: place },
    { value: "newest", label: "Newest" },
  ] as const;
  const summary = only
    ? `Showing: ${filters.find(({ value }) => value === only)?.label}`
    : counts &&
      dotted(
        ...(["joined", "invited", "waiting"] as const).map((state) => countOf(counts[state], state, state)),
      );

  return (
    <>
      <Stack gap="none" padded>
        <SearchField label={`Search by name or ${place.toLowerCase()}`} {...search.field} />
        <Row style={{ justifyContent: "space-between", rowGap: 0 }} wrap>
          <Text tone="muted" variant="secondary">
            {roster.isPlaceholderData ? "Searching…" : summary}
          </Text>
          <Link label="Sort and filter" onPress={() => setArranging(true)} />
        </Row>
      </Stack>
      {asTable && <TableHead place={place} />}
      <PagedList
        empty={
          showsPaper
            ? null
            : only
              ? { title: "Nobody found", hint: "To see the rest, choose Everyone under Sort and filter." }
              : nobodyFound
        }
        footer={showsPaper ? <PaperResidents query={onPaper} /> : undefined}
        keyOf={({ userId }: RosterEntry) => userId}
        query={roster}
        renderItem={(entry) => <RosterRow asTable={asTable} choose={choose} entry={entry} />}
      />
      <Sheet onClose={() => setArranging(false)} open={arranging} title="Sort and filter">
        <ChoiceChips choices={orders} label="Sort by" onChange={setOrder} value={order} />
        <ChoiceChips choices={filters} label="Show" onChange={setFilter} value={filter} />
        <Button label="Done" onPress={() => setArranging(false)} />
      </Sheet>
      <MemberSheets choose={choose} chosen={chosen} group={group} />
    </>
  );
}
