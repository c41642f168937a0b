import type { NamedPerson } from "@watch/shared/contracts/sharing";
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
      label: `Block ${person.displayName}`,
      hint: "They are not told",
      icon: Ban,
      onPress: () => setChosen(person),
    }),
    blockSheet: chosen && <BlockSheet onClose={() => setChosen(undefined)} person={chosen} />,
  };
}
