import { t } from "@watch/shared/i18n/translate";
import { type ReactNode, useState } from "react";
import { RowCard } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";

const FEW_ROWS = 3;
const ROWS_AT_A_TIME = 200;

type Props<Item> = {
  label: string;
  items: Item[];
  /** Each row needs a look, so the card starts unfolded. */
  unfolded?: boolean;
  head?: ReactNode;
  children: (item: Item, index: number) => ReactNode;
};

/** The rows of a list that share one fate. */
export function Outcome<Item>({ label, items, unfolded, head, children }: Props<Item>): ReactNode {
  const [limit, setLimit] = useState(unfolded ? ROWS_AT_A_TIME : FEW_ROWS);
  const hidden = items.length - limit;
  if (items.length === 0) return null;
  return (
    <RowCard label={`${label} (${items.length})`}>
      {head}
      {items.slice(0, limit).map(children)}
      {hidden > 0 && (
        <ListRow
          onPress={() => setLimit(limit + ROWS_AT_A_TIME)}
          title={t("Show {count} more", { count: Math.min(hidden, ROWS_AT_A_TIME) })}
          tone="blue"
        />
      )}
    </RowCard>
  );
}
