import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useMyGroups } from "@watch/client-core/features/groups/queries";
import { useMapItems } from "@watch/client-core/features/map/queries";
import type { MapItem } from "@watch/shared/contracts/map";
import ListFilter from "lucide-react-native/icons/list-filter";
import MapPin from "lucide-react-native/icons/map-pin";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { space } from "@/theme/scales";
import { Button, IconButton } from "@/ui/Button";
import { ChoiceChips } from "@/ui/ChoiceChips";
import { ListRow } from "@/ui/ListRow";
import { FixedScreen } from "@/ui/Screen";
import { SegmentedControl } from "@/ui/SegmentedControl";
import { Sheet } from "@/ui/Sheet";
import { Row } from "@/ui/Stack";
import { EmptyState, type EmptyStateProps, Loaded } from "@/ui/States";
import { useCramped } from "@/ui/use-cramped";
import { kindIcons } from "@/widgets/alerts/kind-icons";
import { useOpenAlert } from "@/widgets/alerts/use-open-alert";
import { categoryIcons } from "@/widgets/feed/category-icons";
import { StreetMap } from "@/widgets/map/StreetMap";
import {
  type Filter,
  filters,
  filterWords,
  isMuted,
  matchesFilter,
  pinOf,
  timeOf,
  titleOf,
} from "./map-items";
import { t } from "@watch/shared/i18n/translate";
import { RowCard } from "@/ui/Card";
import { ListCell } from "@/ui/ListCell";

function ItemRow({ item, onPress }: { item: MapItem; onPress: () => void }): ReactNode {
  const isReport = item.type === "report";
  return (
    <ListRow
      chevron
      icon={isReport ? categoryIcons[item.category] : kindIcons[item.kind]}
      onPress={onPress}
      subtitle={isReport ? `${timeOf(item)}. ${item.excerpt}` : timeOf(item)}
      subtitleLines={2}
      title={titleOf(item)}
      tone={isReport ? undefined : isMuted(item) ? "muted" : "danger"}
    />
  );
}

/** Under the map, which very large text must not squeeze out. */
function MapNote({ title, hint, action }: Partial<EmptyStateProps> & { title: string }): ReactNode {
  if (!useCramped())
    return <ListRow action={action && <Button {...action} size="small" />} subtitle={hint} title={title} />;
  return (
    <ListRow
      onPress={action?.onPress}
      title={action?.label ?? title}
      subtitle={action && title}
      tone={action && "blue"}
    />
  );
}

/** The list holds the same as the map, for a screen reader. */
export function MapScreen(): ReactNode {
  const navigation = useNavigation();
  const openAlert = useOpenAlert();
  const query = useMapItems();
  const [view, setView] = useState<"map" | "list">("map");
  const [filter, setFilter] = useState<Filter>("all");
  const [choosing, setChoosing] = useState(false);
  const [pileIds, setPileIds] = useState<string[]>([]);
  const cramped = useCramped();
  const hasNoGroup = useMyGroups().data?.items.length === 0;
  const items = query.data?.filter((item) => matchesFilter(filter, item)) ?? [];

  function open(id: string): void {
    setPileIds([]);
    const item = items.find((other) => other.id === id);
    if (item?.type === "alert") openAlert({ ...item, drill: false });
    else if (item) navigation.navigate("Report", { reportId: item.id });
  }

  const empty = {
    title: filter === "all" ? t("Nothing on the map") : t("Nothing of this kind"),
    hint: t("Open reports and alerts from the last 30 days show here."),
    action: hasNoGroup
      ? { label: t("Join a group"), onPress: () => navigation.navigate("Join") }
      : { label: t("New report"), onPress: () => navigation.navigate("NewReport") },
  } satisfies EmptyStateProps;
  const filterButton = { icon: ListFilter, onPress: () => setChoosing(true) };
  const spokenFilter = t("Filter: {choice}", { choice: filterWords[filter]() });
  const views = [
    { value: "map", label: t("Map") },
    { value: "list", label: t("List") },
  ] as const;

  return (
    <FixedScreen wide>
      <Row padded style={styles.bar}>
        <SegmentedControl
          grow
          label={t("View", {}, "map or list")}
          onChange={setView}
          segments={views}
          value={view}
        />
        {cramped ? (
          <IconButton {...filterButton} label={spokenFilter} />
        ) : (
          <Button
            {...filterButton}
            grow
            kind="outline"
            label={filterWords[filter]()}
            size="small"
            spokenLabel={spokenFilter}
          />
        )}
      </Row>
      {view === "map" ? (
        <>
          <StreetMap
            height="fill"
            label={t("Map of reports and alerts")}
            onPinsPress={(ids) => (ids.length > 1 ? setPileIds(ids) : ids.forEach(open))}
            pins={items.map(pinOf)}
          />
          {query.data && items.length === 0 && <MapNote {...empty} />}
          {query.isPaused && !query.data && (
            <MapNote title={t("The pins will load when you are back online.")} />
          )}
          {query.isError && (
            <MapNote
              action={{ label: t("Try again"), onPress: () => void query.refetch() }}
              title={query.data ? t("The pins may be out of date.") : t("The pins could not be loaded.")}
            />
          )}
        </>
      ) : (
        <Loaded query={query}>
          {() => (
            <FlashList
              CellRendererComponent={ListCell}
              data={items}
              keyExtractor={({ id }) => id}
              ListEmptyComponent={<EmptyState icon={MapPin} {...empty} />}
              maintainVisibleContentPosition={{ disabled: true }}
              renderItem={({ item }) => <ItemRow onPress={() => open(item.id)} item={item} />}
            />
          )}
        </Loaded>
      )}
      <Sheet onClose={() => setChoosing(false)} open={choosing} title={t("Filter the map")}>
        <ChoiceChips
          choices={filters.map((value) => ({ value, label: filterWords[value]() }))}
          label={t("Show")}
          onChange={(chosen) => {
            setFilter(chosen);
            setChoosing(false);
          }}
          value={filter}
        />
      </Sheet>
      <Sheet onClose={() => setPileIds([])} open={pileIds.length > 0} title={t("At this place")}>
        <RowCard>
          {items
            .filter(({ id }) => pileIds.includes(id))
            .map((item) => (
              <ItemRow item={item} key={item.id} onPress={() => open(item.id)} />
            ))}
        </RowCard>
      </Sheet>
    </FixedScreen>
  );
}

const styles = StyleSheet.create({ bar: { paddingVertical: space.sm } });
