import { columnRole, type ListCorrections, type ResidentList } from "@watch/shared/contracts/resident-lists";
import { type ReactNode, useState } from "react";
import { Chip } from "@/ui/Badge";
import { RowCard } from "@/ui/Card";
import { ChoiceChips } from "@/ui/ChoiceChips";
import { ListRow } from "@/ui/ListRow";
import { Sheet } from "@/ui/Sheet";
import { countOf } from "@/widgets/groups/words";
import { roleLabels } from "./words";

type Props = { list: ResidentList; onCorrect: (corrections: ListCorrections) => void };

const roleChoices = columnRole.options.map((value) => ({ value, label: roleLabels[value] }));

/** Which sheet and columns were read as what, with a way to say otherwise. */
export function ListColumns({ list, onCorrect }: Props): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  const [editedIndex, setEditedIndex] = useState<number>();
  const [choosingSections, setChoosingSections] = useState(false);
  const columns = list.columns.map((column, index) => ({
    ...column,
    index,
    title: column.header || `Column ${index + 1}`,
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
          hint="Only this sheet is read. Come back for the others."
          label="Sheet"
          onChange={(sheet) => onCorrect({ sheet })}
          value={list.sheet}
        />
      )}
      {columns.length > 1 && (
        <RowCard label="Columns: change any that is wrong">
          {shown.map(({ index, title, samples, role }) => (
            <ListRow
              chevron
              key={index}
              onPress={() => setEditedIndex(index)}
              subtitle={samples.join(" · ")}
              subtitleLines={1}
              title={title}
              trailing={<Chip kind={role === "ignore" ? "muted" : "blue"} label={roleLabels[role]} />}
            />
          ))}
          {shown.length < filled.length && (
            <ListRow
              onPress={() => setShowsAll(true)}
              title={`Show ${countOf(filled.length - shown.length, "unused column")}`}
              tone="blue"
            />
          )}
          <ListRow
            chevron
            onPress={() => setChoosingSections(true)}
            subtitle={
              sectionTitle
                ? `From the column “${sectionTitle}”`
                : "None. A large group can have stairwells or streets"
            }
            title="Sections"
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
          { label: "No sections", onPress: () => onCorrect({ ...current, sectionColumn: undefined }) },
        ]}
        onClose={() => setChoosingSections(false)}
        open={choosingSections}
        subtitle="Which column has the stairwell or street?"
        title="Sections"
      />
      {edited && (
        <Sheet
          onClose={() => setEditedIndex(undefined)}
          subtitle={edited.samples.join(" · ")}
          title={edited.title}
        >
          <ChoiceChips
            choices={roleChoices}
            label="This column holds"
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
