import type { NamedPerson } from "@watch/shared/contracts/sharing";
import { t } from "@watch/shared/i18n/translate";
import Ban from "lucide-react-native/icons/ban";
import { type ReactNode, useState } from "react";
import type { SheetAction } from "@/ui/Sheet";
import { BlockSheet } from "./BlockSheet";

/** "Block" for another sheet. Render `blockSheet` outside that one, which closes when the action is chosen. */
export function useBlockAction(): {
  blockAction: (person: NamedPerson) => SheetAction;
  blockSheet: ReactNode;
} {
  const [chosen, setChosen] = useState<NamedPerson>();
  return {
    blockAction: (person) => ({
      label: t("Block {name}", { name: person.displayName }),
      hint: t("They are not told"),
      icon: Ban,
      onPress: () => setChosen(person),
    }),
    blockSheet: chosen && <BlockSheet onClose={() => setChosen(undefined)} person={chosen} />,
  };
}
