import { useMe } from "@watch/client-core/features/accounts/queries";
import type { Statements } from "@watch/client-core/features/emergency/state";
import { alertChange, type AlertView } from "@watch/shared/contracts/alerts";
import { t } from "@watch/shared/i18n/translate";
import { hasNoPlace } from "@watch/shared/rules/alert-facts";
import MapPin from "lucide-react-native/icons/map-pin";
import { type ReactNode, useState } from "react";
import { Button } from "@/ui/Button";
import { Callout } from "@/ui/Callout";
import { RowCard } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { TextSheet } from "@/ui/TextSheet";
import { CheckRow } from "@/ui/ToggleRows";
import { confirmationWords } from "./StatementRows";
import { useAway } from "./use-away";

type Where = Pick<Statements, "awayFromHome" | "place">;

type WhereRowsProps = {
  /** What the sender has said, and the server does not have yet. */
  said: Where;
  /** The alert, once it is sent. */
  alert?: AlertView;
  /** The screen may be replaced at any moment, so it offers nothing to type in. */
  fleeting?: boolean;
  onChange: (change: Where) => void;
};

/** Whether the sender is at home, and if not, where they are. */
export function WhereRows({ said, alert, fleeting, onChange }: WhereRowsProps): ReactNode {
  const [typing, setTyping] = useState(false);
  // While the profile is unknown, the server may still add a home address.
  const mayHaveHome = useMe().data?.home !== null;
  const away = useAway(said.awayFromHome ?? alert?.awayFromHome);
  const isGuess = away && said.awayFromHome === undefined && !alert?.awayStated;
  const place = said.place ?? alert?.place ?? "";
  const isLost = alert !== undefined && alert.reach.members > 0 && hasNoPlace({ ...alert, place });
  const asksPlace = !fleeting && !isLost && (away || !mayHaveHome || place !== "");

  return (
    <>
      {isLost && (
        <Callout
          kind="danger"
          message={t("Your neighbours do not know where to come.")}
          title={t("Where are you?")}
        >
          <Button label={t("Say where I am")} onPress={() => setTyping(true)} size="large" />
        </Callout>
      )}
      {(mayHaveHome || asksPlace) && (
        <RowCard>
          {mayHaveHome && (
            <CheckRow
              checked={away}
              large
              onChange={(awayFromHome) => onChange({ awayFromHome })}
              subtitle={
                isGuess
                  ? t("Your phone is far from home. Tap if you are at home.")
                  : alert && confirmationWords(away, alert.awayFromHome)
              }
              title={t("I am not at home")}
            />
          )}
          {asksPlace && (
            <ListRow
              chevron
              icon={MapPin}
              large
              onPress={() => setTyping(true)}
              subtitle={
                alert && place !== alert.place
                  ? t("Not told yet. Still trying: {change}", { change: place })
                  : place
              }
              title={t("Where are you?")}
            />
          )}
        </RowCard>
      )}
      {typing && (
        <TextSheet
          field={{ label: t("The street, or what you can see"), autoFocus: true }}
          initial={place}
          large
          onClose={() => setTyping(false)}
          onSave={(text) => onChange({ place: text })}
          schema={alertChange.shape.place.unwrap()}
          submitLabel={t("Add to my alert")}
          title={t("Where are you?")}
        />
      )}
    </>
  );
}
