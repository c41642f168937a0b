import { useNavigation } from "@react-navigation/native";
import { useMe } from "@watch/client-core/features/accounts/queries";
import { t } from "@watch/shared/i18n/translate";
import House from "lucide-react-native/icons/house";
import type { ReactNode } from "react";
import type { PromptProps } from "@/navigation/routes";
import { RowCard } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";

/** Stays on Home until they have confirmed an address, or chosen to give none. */
export function HomePrompt({ otherwise }: PromptProps): ReactNode {
  const navigation = useNavigation();
  const me = useMe().data;
  if (!me) return null;
  if (me.homeConfirmed) return otherwise;
  return (
    <RowCard>
      <ListRow
        chevron
        icon={House}
        onPress={() => navigation.navigate("HomeAddress")}
        subtitle={me.home ? t("Check that your address is right") : t("Your alerts give no address yet")}
        title={t("Where should help come?")}
      />
    </RowCard>
  );
}
