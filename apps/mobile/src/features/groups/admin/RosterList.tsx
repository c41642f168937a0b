import { fetchRoster, useGroupSummary, useRoster } from "@watch/client-core/features/groups/admin-queries";
import { useResidentsOnPaper } from "@watch/client-core/features/invitations/queries";
import { useSections } from "@watch/client-core/features/groups/section-queries";
import type { RosterEntry, RosterOrder } from "@watch/shared/contracts/group-admin";
import type { Group } from "@watch/shared/contracts/groups";
import type { SectionId, UserId } from "@watch/shared/contracts/ids";
import { mayDo } from "@watch/shared/rules/group-access";
import { groupTypeWords } from "@watch/shared/rules/group-types";
import { type ReactNode, useCallback, useState } from "react";
import { Button, Link } from "@/ui/Button";
import { ChoiceChips } from "@/ui/ChoiceChips";
import { PagedList } from "@/ui/PagedList";
import { Sheet } from "@/ui/Sheet";
import { Row, Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { SearchField } from "@/ui/TextField";
import { useSearch } from "@/ui/use-search";
import { useFreshGroup } from "@/widgets/groups/use-fresh-group";
import { dotted, nobodyFound } from "@/widgets/groups/words";
import { TableHead } from "@/ui/Table";
import { toastError } from "@/ui/toast";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import { t } from "@watch/shared/i18n/translate";
import { type Chosen, MemberSheets } from "./MemberSheets";
import { PaperResidents } from "./PaperResidents";
import { RosterRow } from "./RosterRow";
import { SelectionBar } from "./SelectionBar";
import { headCount } from "./tools";
import { useRosterColumns } from "./use-roster-columns";

export function RosterList({ group }: { group: Group }): ReactNode {
  const { place, searchByPlace } = groupTypeWords(group.type);
  const account = useAccount();
  const search = useSearch();
  const [order, setOrder] = useState<RosterOrder>("name");
  const filters = [
    { value: "everyone", label: t("Everyone") },
    { value: "coordinators", label: t("Coordinators") },
    { value: "missed", label: t("Missed the last alert") },
    { value: "cannot_be_woken", label: t("Cannot be woken") },
  ] as const;
  const [filter, setFilter] = useState<(typeof filters)[number]["value"]>("everyone");
  const [arranging, setArranging] = useState(false);
  const [chosen, choose] = useState<Chosen | null>(null);
  const only = filter === "everyone" ? undefined : filter;
  const sections = useSections(group.id);
  const [section, setSection] = useState<SectionId | "none" | "all">("all");
  const sectionChoices = [
    { value: "all", label: t("All sections") },
    ...sections.map(({ id, name }) => ({ value: id, label: name })),
    { value: "none", label: t("No section") },
  ] as const;
  const sectionId = section === "all" ? undefined : section;
  const [selected, setSelected] = useState<UserId[] | null>(null);
  const tick = useCallback(
    (userId: UserId, checked: boolean) =>
      setSelected((ids) => (checked ? [...(ids ?? []), userId] : (ids ?? []).filter((id) => id !== userId))),
    [setSelected],
  );
  const query = { search: search.words, order, only, sectionId };
  const roster = useRoster(group.id, query);
  useFreshGroup(group.id);
  const onPaper = useResidentsOnPaper(group.id, { search: search.words, sectionId });
  const counts = useGroupSummary(group.id).data;
  const columns = useRosterColumns({ group, hadAlert: Boolean(counts?.lastAlert), order, setOrder });
  const maySelect = mayDo(group, "administer");
  const hasBoxes = maySelect && Boolean(columns ?? selected);
  const ticked = new Set(selected);
  const allTicked =
    ticked.size > 0 &&
    roster.data?.pages.every(({ items }) => items.every(({ userId }) => ticked.has(userId)));
  // It takes the pages that are not loaded too.
  const selectAll = (): void =>
    void fetchRoster(account, group.id, query).then(
      (all) => setSelected(all.map(({ userId }) => userId)),
      toastError,
    );
  const selectNone = (): void => setSelected(null);
  const everyone = {
    label: t("Select everyone"),
    checked: allTicked || (ticked.size > 0 && ("mixed" as const)),
    onPress: allTicked ? selectNone : selectAll,
  };
  const showsPaper =
    (!selected || columns !== undefined) &&
    only !== "coordinators" &&
    !roster.hasNextPage &&
    Boolean(onPaper.data?.pages[0]?.items.length);
  const orders = [
    { value: "name", label: t("Name") },
    { value: "address", label: place },
    { value: "newest", label: t("Newest") },
  ] as const;
  const narrowedTo = [...sectionChoices, ...filters].filter(
    ({ value }) => value === only || value === sectionId,
  );
  const summary =
    narrowedTo.length > 0
      ? t("Showing: {filters}", { filters: dotted(...narrowedTo.map(({ label }) => label)) })
      : counts && headCount(counts);

  return (
    <>
      <Stack gap="none" padded>
        <SearchField label={searchByPlace} {...search.field} />
        <Row style={{ justifyContent: "space-between", rowGap: 0 }} wrap>
          <Text tone="muted" variant="secondary">
            {roster.isPlaceholderData ? t("Searching…") : summary}
          </Text>
          <Row gap="lg" wrap>
            {maySelect && !columns && (
              <Link
                label={selected ? t("Cancel") : t("Select")}
                onPress={() => setSelected(selected ? null : [])}
              />
            )}
            <Link label={t("Sort and filter")} onPress={() => setArranging(true)} />
          </Row>
        </Row>
      </Stack>
      {columns && <TableHead columns={columns} tick={hasBoxes ? everyone : undefined} />}
      <PagedList
        empty={
          showsPaper
            ? null
            : narrowedTo.length > 0
              ? {
                  title: t("Nobody found"),
                  hint: t("To see the rest, change the choices under Sort and filter."),
                }
              : nobodyFound()
        }
        footer={showsPaper ? <PaperResidents query={onPaper} /> : undefined}
        keyOf={({ userId }: RosterEntry) => userId}
        query={roster}
        renderItem={(entry) => (
          <RosterRow
            columns={columns}
            choose={choose}
            entry={entry}
            sectionName={sections.find(({ id }) => id === entry.sectionId)?.name}
            tick={tick}
            ticked={hasBoxes ? ticked.has(entry.userId) : undefined}
          />
        )}
      />
      {selected && (!columns || selected.length > 0) && (
        <SelectionBar
          groupId={group.id}
          onDone={selectNone}
          onSelectAll={columns ? undefined : selectAll}
          selected={selected}
        />
      )}
      <Sheet onClose={() => setArranging(false)} open={arranging} title={t("Sort and filter")}>
        <ChoiceChips choices={orders} label={t("Sort by")} onChange={setOrder} value={order} />
        <ChoiceChips choices={filters} label={t("Show")} onChange={setFilter} value={filter} />
        {(sections.length > 0 || sectionId) && (
          <ChoiceChips choices={sectionChoices} label={t("Section")} onChange={setSection} value={section} />
        )}
        <Button label={t("Done")} onPress={() => setArranging(false)} />
      </Sheet>
      <MemberSheets choose={choose} chosen={chosen} group={group} />
    </>
  );
}
