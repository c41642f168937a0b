import { columnRole, type ListCorrections, type ResidentList } from "@watch/shared/contracts/resident-lists";
import { t } from "@watch/shared/i18n/translate";
import { type ReactNode, useState } from "react";
import { Chip } from "@/ui/Badge";
import { RowCard } from "@/ui/Card";
import { ChoiceChips } from "@/ui/ChoiceChips";
import { ListRow } from "@/ui/ListRow";
import { Sheet } from "@/ui/Sheet";
import { roleLabels } from "./words";

type Props = { list: ResidentList; onCorrect: (corrections: ListCorrections) => void };

/** Which sheet and columns were read as what, with a way to say otherwise. */
export function ListColumns({ list, onCorrect }: Props): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  const [editedIndex, setEditedIndex] = useState<number>();
  const [choosingSections, setChoosingSections] = useState(false);
  const columns = list.columns.map((column, index) => ({
    ...column,
    index,
    title: column.header || t("Column {number}", { number: index + 1 }),
  }));
  const filled = columns.filter(({ samples }) => samples.length > 0);
  const shown = filled.filter(({ role }) => showsAll || role !== "ignore");
  const edited = columns.find(({ index }) => index === editedIndex);
  const current = {
    sheet: list.sheet ?? undefined,
    columns: columns.map(({ role }) => role),
    sectionColumn: list.sectionColumn,
  };
  const sectionTitle = columns[list.sectionColumn ?? -1]?.title;

  return (
    <>
      {list.sheets.length > 1 && (
        <ChoiceChips
          choices={list.sheets.map((sheet) => ({ value: sheet, label: sheet }))}
          hint={t("Only this sheet is read. Come back for the others.")}
          label={t("Sheet", {}, "of a spreadsheet")}
          onChange={(sheet) => onCorrect({ sheet })}
          value={list.sheet}
        />
      )}
      {columns.length > 1 && (
        <RowCard label={t("Columns: change any that is wrong")}>
          {shown.map(({ index, title, samples, role }) => (
            <ListRow
              chevron
              key={index}
              onPress={() => setEditedIndex(index)}
              subtitle={samples.join(" · ")}
              subtitleLines={1}
              title={title}
              trailing={<Chip kind={role === "ignore" ? "muted" : "blue"} label={roleLabels[role]()} />}
            />
          ))}
          {shown.length < filled.length && (
            <ListRow
              onPress={() => setShowsAll(true)}
              title={t("{count, plural, one {Show # unused column} other {Show # unused columns}}", {
                count: filled.length - shown.length,
              })}
              tone="blue"
            />
          )}
          <ListRow
            chevron
            onPress={() => setChoosingSections(true)}
            subtitle={
              sectionTitle
                ? t("From the column “{sectionTitle}”", { sectionTitle })
                : t("None. A large group can have stairwells or streets")
            }
            title={t("Sections")}
          />
        </RowCard>
      )}
      <Sheet
        actions={[
          ...filled
            .filter(({ role }) => role === "address" || role === "ignore")
            .map(({ index, title, samples }) => ({
              label: title,
              hint: samples.join(" · "),
              onPress: () => onCorrect({ ...current, sectionColumn: index }),
            })),
          { label: t("No sections"), onPress: () => onCorrect({ ...current, sectionColumn: undefined }) },
        ]}
        onClose={() => setChoosingSections(false)}
        open={choosingSections}
        subtitle={t("Which column has the stairwell or street?")}
        title={t("Sections")}
      />
      {edited && (
        <Sheet
          onClose={() => setEditedIndex(undefined)}
          subtitle={edited.samples.join(" · ")}
          title={edited.title}
        >
          <ChoiceChips
            choices={columnRole.options.map((value) => ({ value, label: roleLabels[value]() }))}
            label={t("This column holds")}
            onChange={(chosen) => {
              setEditedIndex(undefined);
              onCorrect({
                ...current,
                columns: columns.map(({ index, role }) => (index === edited.index ? chosen : role)),
              });
            }}
            value={edited.role}
          />
        </Sheet>
      )}
    </>
  );
}
