import type { Resident, ResidentList, SkippedRow } from "@watch/shared/contracts/resident-lists";
import { t } from "@watch/shared/i18n/translate";
import { type ReactNode, useState } from "react";
import { Chip } from "@/ui/Badge";
import { ListRow } from "@/ui/ListRow";
import { CheckRow } from "@/ui/ToggleRows";
import { CorrectionSheet } from "./CorrectionSheet";
import { type Choices, doubtfulPaper, isAddressable, keyOf, skippedFor } from "./list-choices";
import { Outcome } from "./Outcome";
import { personWords } from "./words";

type Props = {
  list: ResidentList;
  choices: Choices;
  onChange: (choices: Choices) => void;
  children: ReactNode;
};

/** Every row of the list, under what will happen to it. Doubtful rows come first, and then the children. */
export function ListOutcomes({ list, choices, onChange, children }: Props): ReactNode {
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
      row.repeatOf && row.repeatOf !== row.row
        ? t("Row {row} repeats {earlierRow}", { row: row.row, earlierRow: row.repeatOf })
        : t("Row {row}", { row: row.row });
    return <ListRow detail={detail} key={index} {...personWords(row)} />;
  }

  function correctable(row: SkippedRow, index: number): ReactNode {
    const email = choices.corrected[keyOf(row)];
    return (
      <ListRow
        chevron
        detail={t("Row {row}", { row: row.row })}
        key={index}
        onPress={() => setCorrecting(row)}
        {...personWords({ ...row, email: email ?? row.email })}
      >
        {email === undefined ? (
          <Chip kind="danger" label={t("Left out until corrected")} />
        ) : (
          <Chip kind="green" label={email ? t("Corrected") : t("On paper instead")} />
        )}
      </ListRow>
    );
  }

  const withoutEmail = skippedFor(list, "no_email");
  const doubtful = doubtfulPaper(list);
  return (
    <>
      <Outcome unfolded items={skippedFor(list, "malformed_email")} label={t("E-mail addresses to correct")}>
        {correctable}
      </Outcome>
      <Outcome items={doubtful} label={t("On paper, but check: no name or no address")} unfolded>
        {tickable}
      </Outcome>
      <Outcome
        items={withoutEmail.filter((row) => !isAddressable(row))}
        label={t("Skipped: no name or address")}
        unfolded
      >
        {skipped}
      </Outcome>
      <Outcome items={skippedFor(list, "hidden")} label={t("Skipped: hidden in the spreadsheet")}>
        {skipped}
      </Outcome>
      {children}
      <Outcome items={list.people} label={t("By e-mail")}>
        {tickable}
      </Outcome>
      <Outcome
        items={withoutEmail.filter((row) => isAddressable(row) && !doubtful.includes(row))}
        label={t("No e-mail, so on paper")}
      >
        {tickable}
      </Outcome>
      <Outcome items={skippedFor(list, "already_member")} label={t("Skipped: already members")}>
        {skipped}
      </Outcome>
      <Outcome items={skippedFor(list, "already_invited")} label={t("Skipped: invited before")}>
        {skipped}
      </Outcome>
      <Outcome items={skippedFor(list, "repeat")} label={t("Skipped: repeated")}>
        {skipped}
      </Outcome>
      <Outcome items={list.headings} label={t("Skipped: headings and totals")}>
        {({ row, text }) => <ListRow detail={t("Row {row}", { row })} key={row} title={text} />}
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
