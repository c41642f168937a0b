import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { t } from "@watch/shared/i18n/translate";
import { type ReactElement, type ReactNode, useEffect, useId, useMemo, useRef, useState } from "react";
import { restoreReadingOrder } from "@/device/accessibility/reading-order";
import { EmptyState, type EmptyStateProps, LoadingState, PendingState, type QueryProgress } from "./States";
import { ListCell } from "./ListCell";

/** The part of react-query's infinite result that a list needs. */
type PagedQuery = QueryProgress & {
  data: { pages: { items: unknown[] }[] } | undefined;
  hasNextPage: boolean;
  isFetching: boolean;
  /** The rows are still those of the last search. */
  isPlaceholderData?: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
};

// An indexed type, since inferring it through react-query's union of states sometimes gives `unknown`.
type ItemOf<Query extends PagedQuery> = NonNullable<Query["data"]>["pages"][number]["items"][number];

type PagedListProps<Query extends PagedQuery, Shown> = Pick<
  FlashListProps<Shown>,
  "getItemType" | "extraData"
> & {
  query: Query;
  /** Turns the loaded items into the rows: to add pending ones or day dividers, say. */
  arrange?: (items: ItemOf<Query>[]) => Shown[];
  keyOf: (item: NoInfer<Shown>) => string;
  /** `previous` is the row drawn above this one. */
  renderItem: (item: NoInfer<Shown>, previous: NoInfer<Shown> | undefined) => ReactElement | null;
  /** Null when the footer has rows of its own. */
  empty: EmptyStateProps | null;
  /** Scrolls with the list, and shows in every state. */
  header?: ReactElement;
  footer?: ReactElement;
  /** For a chat: pages come newest first, the newest row is at the bottom, and older ones load at the top. */
  fromBottom?: boolean;
  /** The key of a row to scroll to, once it is there: what the person has just written. */
  reveal?: string;
  /** Given the rows in view whenever they, or this function, change. A list has it from the start or never. */
  onShown?: (rows: NoInfer<Shown>[]) => void;
};

/** How far beyond the screen rows are drawn. A browser's default would draw more of them out of sight than in it. */
const DRAW_DISTANCE = 200;

/** The whole row, or enough of a long one, for longer than it takes to scroll past. */
const inView = { viewAreaCoveragePercentThreshold: 5, minimumViewTime: 250 };
/** A chat opens at its newest message, so a glance has seen it. */
const inViewAtOnce = { ...inView, minimumViewTime: 0 };

/** A paged list with loading, error and empty states and pull-to-refresh. Put it in a `FixedScreen`. */
export function PagedList<Query extends PagedQuery, Shown = ItemOf<Query>>(
  props: PagedListProps<Query, Shown>,
): ReactNode {
  const { query, arrange, keyOf, renderItem, empty, header, footer, fromBottom, onShown, reveal, ...list } =
    props;
  const [refreshing, setRefreshing] = useState(false);
  const id = useId();
  const flashList = useRef<FlashListRef<Shown>>(null);

  useEffect(() => {
    if (query.isPlaceholderData) flashList.current?.scrollToTop();
  }, [query.isPlaceholderData]);

  const rows = useMemo(() => {
    const items = query.data?.pages.flatMap((page) => page.items) ?? [];
    // Without `arrange`, the rows are the items.
    const arranged = arrange ? arrange(items) : (items as Shown[]);
    return fromBottom ? [...arranged].reverse() : arranged;
  }, [query.data, arrange, fromBottom]);

  // FlashList tells only of a change of indexes, not of another row at the same index.
  // It throws if asked before it has laid out a list that has shrunk, so this waits a frame.
  useEffect(() => {
    if (!onShown || rows.length === 0) return undefined;
    const frame = requestAnimationFrame(() => flashList.current?.recomputeViewableItems());
    return () => cancelAnimationFrame(frame);
  }, [rows, onShown]);

  const revealed = useRef<string>(undefined);
  const revealAt = reveal === undefined ? -1 : rows.findLastIndex((row) => keyOf(row) === reveal);
  useEffect(() => {
    if (revealAt === -1 || revealed.current === reveal) return;
    revealed.current = reveal;
    void flashList.current?.scrollToIndex({ index: revealAt });
  }, [reveal, revealAt]);

  function loadMore(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage();
  }

  async function refresh(): Promise<void> {
    setRefreshing(true);
    await query.refetch();
    setRefreshing(false);
  }

  const more = query.isFetchNextPageError ? (
    <PendingState query={{ ...query, refetch: query.fetchNextPage }} />
  ) : (
    query.isFetchingNextPage && <LoadingState label={t("Loading more")} />
  );

  return (
    <FlashList
      CellRendererComponent={ListCell}
      data={rows}
      drawDistance={DRAW_DISTANCE}
      id={id}
      keyboardShouldPersistTaps="handled"
      keyExtractor={keyOf}
      ListEmptyComponent={query.data ? empty && <EmptyState {...empty} /> : <PendingState query={query} />}
      ListFooterComponent={
        <>
          {!fromBottom && more}
          {footer}
        </>
      }
      ListHeaderComponent={
        <>
          {header}
          {fromBottom && more}
        </>
      }
      onCommitLayoutEffect={() => restoreReadingOrder(id)}
      onViewableItemsChanged={
        onShown && (({ viewableItems }) => onShown(viewableItems.flatMap(({ item }) => item ?? [])))
      }
      ref={flashList}
      renderItem={({ item, index }) => renderItem(item, rows[index - 1])}
      tabIndex={0}
      viewabilityConfig={fromBottom ? inViewAtOnce : inView}
      {...(fromBottom
        ? {
            maintainVisibleContentPosition: {
              startRenderingFromBottom: true,
              autoscrollToBottomThreshold: 0.2,
            },
            onStartReached: loadMore,
          }
        : {
            // Holding the position would hide a new first row above the top edge.
            maintainVisibleContentPosition: { disabled: true },
            onEndReached: loadMore,
            onRefresh: () => void refresh(),
            refreshing: refreshing && !query.isPaused,
          })}
      {...list}
    />
  );
}
