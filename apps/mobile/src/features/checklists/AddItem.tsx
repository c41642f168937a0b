import { errorMessage } from "@watch/client-core/platform/http/errors";
import { checklistIsFull, itemText } from "@watch/shared/contracts/checklists";
import { t } from "@watch/shared/i18n/translate";
import { type ReactNode, useState } from "react";
import { Button } from "@/ui/Button";
import { useLeaveGuard } from "@/ui/Form";
import { TextField } from "@/ui/TextField";

type AddItemProps = { isFull: boolean; onAdd: (text: string) => Promise<void> };

/** The field empties at once and keeps the keyboard, so that a whole list can be typed in one go. */
export function AddItem({ isFull, onAdd }: AddItemProps): ReactNode {
  const [typed, setTyped] = useState("");
  const [error, setError] = useState<string>();
  useLeaveGuard(typed.trim() !== "");

  function add(): void {
    const parsed = itemText.safeParse(typed);
    setError(isFull ? checklistIsFull() : parsed.error?.issues[0]?.message);
    if (isFull || !parsed.success) return;
    setTyped("");
    onAdd(parsed.data).catch((failure: unknown) => {
      setTyped(parsed.data);
      setError(errorMessage(failure));
    });
  }

  return (
    <TextField
      action={<Button label={t("Add")} onPress={add} />}
      blurOnSubmit={false}
      error={error}
      label={t("New item")}
      onChangeText={setTyped}
      onSubmitEditing={add}
      value={typed}
    />
  );
}
