import { useSections } from "@watch/client-core/features/groups/section-queries";
import type { GroupId, SectionId } from "@watch/shared/contracts/ids";
import { t } from "@watch/shared/i18n/translate";
import type { ReactNode } from "react";
import { ChoiceChip } from "@/ui/ChoiceChips";
import { Field, type FieldWords } from "@/ui/Field";
import { Row } from "@/ui/Stack";

type SectionPickerProps = FieldWords & {
  groupId: GroupId;
  value: SectionId[] | undefined;
  onChange: (sectionIds: SectionId[]) => void;
  /** Ids in `value` that are another group's, and are left alone. */
  others?: SectionId[];
};

/** Narrows an audience to some sections. A group that has none sees nothing of it. */
export function SectionPicker({
  groupId,
  value = [],
  onChange,
  others = [],
  ...words
}: SectionPickerProps): ReactNode {
  const sections = useSections(groupId);
  const ofOthers = value.filter((id) => others.includes(id));
  const isEveryone = ofOthers.length === value.length;
  if (sections.length === 0 && isEveryone) return null;
  return (
    <Field {...words}>
      <Row aria-label={words.label} role="group" wrap>
        <ChoiceChip
          label={t("Everyone")}
          onPress={() => onChange(ofOthers)}
          role="checkbox"
          selected={isEveryone}
        />
        {sections.map(({ id, name }) => (
          <ChoiceChip
            key={id}
            label={name}
            onPress={() =>
              onChange(value.includes(id) ? value.filter((other) => other !== id) : [...value, id])
            }
            role="checkbox"
            selected={value.includes(id)}
          />
        ))}
      </Row>
    </Field>
  );
}
