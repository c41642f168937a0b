import type { Resident, ResidentList, SkippedRow } from "@watch/shared/contracts/resident-lists";
import { type ReactNode, useState } from "react";
import { Chip } from "@/ui/Badge";
import { RowCard } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { CheckRow } from "@/ui/ToggleRows";
import { CorrectionSheet } from "./CorrectionSheet";
import { type Choices, isAddressable, keyOf, skippedFor } from "./list-choices";
import { personWords } from "./words";

const ROWS_AT_FIRST = 3;
const ROWS_AT_A_TIME = 100;

type OutcomeProps<Item> = {
  label: string;
  items: Item[];
  atFirst?: number;
  children: (item: Item, index: number) => ReactNode;
};

function Outcome<Item>({ label, items, atFirst = ROWS_AT_FIRST, children }: OutcomeProps<Item>): ReactNode {
  const [limit, setLimit] = useState(atFirst);
  const hidden = items.length - limit;
  if (items.length === 0) return null;
  return (
    <RowCard label={`${label} (${items.length})`}>
      {items.slice(0, limit).map(children)}
      {hidden > 0 && (
        <ListRow
          onPress={() => setLimit(limit + ROWS_AT_A_TIME)}
          title={`Show ${Math.min(hidden, ROWS_AT_A_TIME)} more`}
          tone="blue"
        />
      )}
    </RowCard>
  );
}

type Props = { list: ResidentList; choices: Choices; onChange: (choices: Choices) => void };

/** Every row of the list, under what will happen to it. */
export function ListOutcomes({ list, choices, onChange }: Props): ReactNode {
  const [correcting, setCorrecting] = useState<SkippedRow>();

  function tickable(person: Resident & { email: string | null; row?: number }): ReactNode {
    const key = keyOf(person);
    return (
      <CheckRow
        checked={!choices.leftOut[key]}
        key={key}
        onChange={(checked) => onChange({ ...choices, leftOut: { ...choices.leftOut, [key]: !checked } })}
        {...personWords(person)}
      />
    );
  }

  function skipped(row: SkippedRow, index: number): ReactNode {
    const detail =
      row.repeatOf && row.repeatOf !== row.row ? `Row ${row.row} repeats ${row.repeatOf}` : `Row ${row.row}`;
    return <ListRow detail={detail} key={index} {...personWords(row)} />;
  }

  function correctable(row: SkippedRow, index: number): ReactNode {
    const email = choices.corrected[keyOf(row)];
    return (
      <ListRow
        chevron
        detail={`Row ${row.row}`}
        key={index}
        onPress={() => setCorrecting(row)}
        {...personWords({ ...row, email: email ?? row.email })}
      >
        {email === undefined ? (
          <Chip kind="danger" label="Left out until corrected" />
        ) : (
          <Chip kind="green" label={email ? "Corrected" : "On paper instead"} />
        )}
      </ListRow>
    );
  }

  const withoutEmail = skippedFor(list, "no_email");
  return (
    <>
      <Outcome atFirst={10} items={skippedFor(list, "malformed_email")} label="E-mail addresses to correct">
        {correctable}
      </Outcome>
      <Outcome items={list.people} label="By e-mail">
        {tickable}
      </Outcome>
      <Outcome items={withoutEmail.filter(isAddressable)} label="No e-mail, so on paper">
        {tickable}
      </Outcome>
      <Outcome items={withoutEmail.filter((row) => !isAddressable(row))} label="Skipped: no name or address">
        {skipped}
      </Outcome>
      <Outcome items={skippedFor(list, "already_invited")} label="Skipped: invited before">
        {skipped}
      </Outcome>
      <Outcome items={skippedFor(list, "repeat")} label="Skipped: repeated">
        {skipped}
      </Outcome>
      <Outcome items={list.headings} label="Skipped: headings and totals">
        {({ row, text }) => <ListRow detail={`Row ${row}`} key={row} title={text} />}
      </Outcome>
      {correcting && (
        <CorrectionSheet
          corrected={choices.corrected[keyOf(correcting)]}
          onChoose={(email) => {
            onChange({ ...choices, corrected: { ...choices.corrected, [keyOf(correcting)]: email } });
            setCorrecting(undefined);
          }}
          onClose={() => setCorrecting(undefined)}
          row={correcting}
        />
      )}
    </>
  );
}
