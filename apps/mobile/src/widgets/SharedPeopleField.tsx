import type { NamedPerson } from "@watch/shared/contracts/sharing";
import UserPlus from "lucide-react-native/icons/user-plus";
import { type ReactNode, useState } from "react";
import { Button } from "@/ui/Button";
import { Field } from "@/ui/Field";
import { Sheet } from "@/ui/Sheet";
import { MarkedNames } from "./groups/NameMarks";
import { PeoplePicker } from "./PeoplePicker";
import { t } from "@watch/shared/i18n/translate";

type Chosen = { value: NamedPerson[]; onChange: (people: NamedPerson[]) => void };

/** Nothing is shared until Done is pressed, so a stray tap tells nobody anything. */
export function SharedPeopleSheet({ value, onChange, onClose }: Chosen & { onClose: () => void }): ReactNode {
  const [people, setPeople] = useState(value);
  const isChanged =
    people.length !== value.length ||
    people.some(({ userId }) => !value.some((was) => was.userId === userId));

  function save(): void {
    onChange(people);
    onClose();
  }

  return (
    <Sheet
      footer={<Button label={t("Done")} onPress={save} />}
      onClose={onClose}
      title={t("Share with")}
      unsaved={isChanged}
    >
      <PeoplePicker onChange={setPeople} value={people} />
    </Sheet>
  );
}

/** The people whom something is shared with, as a field of a form. */
export function SharedPeopleField({ value, onChange, error }: Chosen & { error?: string }): ReactNode {
  const [choosing, setChoosing] = useState(false);
  return (
    <Field error={error} label={t("Selected members")}>
      <MarkedNames people={value} />
      <Button icon={UserPlus} kind="outline" label={t("Choose members")} onPress={() => setChoosing(true)} />
      {choosing && <SharedPeopleSheet onChange={onChange} onClose={() => setChoosing(false)} value={value} />}
    </Field>
  );
}
