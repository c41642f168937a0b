import { useAccount } from "@watch/client-core/platform/session/hooks";
import type { Checklist } from "@watch/shared/contracts/checklists";
import { t } from "@watch/shared/i18n/translate";
import { type ReactNode, useState } from "react";
import { Link } from "@/ui/Button";
import { Text } from "@/ui/Text";
import { sharingWords } from "./checklist-words";

export function SharedWith({ list }: { list: Checklist }): ReactNode {
  const { userId } = useAccount();
  const [unfolded, setUnfolded] = useState(false);
  const short = sharingWords(list, userId);
  const whole = sharingWords(list, userId, Infinity);
  return (
    <>
      <Text tone="muted" variant="secondary">
        {unfolded ? whole : short}
      </Text>
      {short !== whole && (
        <Link
          label={unfolded ? t("Show fewer names") : t("Show all names")}
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
    </>
  );
}
