import { useRosterPlace } from "@watch/client-core/features/alerts/roster-place";
import type { AlertView } from "@watch/shared/contracts/alerts";
import { type AlertFact, alertFacts } from "@watch/shared/rules/alert-facts";
import { distanceWords, positionOf } from "@watch/shared/rules/alert-position";
import Footprints from "lucide-react-native/icons/footprints";
import House from "lucide-react-native/icons/house";
import MapPin from "lucide-react-native/icons/map-pin";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import MessageSquare from "lucide-react-native/icons/message-square";
import Phone from "lucide-react-native/icons/phone";
import PhoneCall from "lucide-react-native/icons/phone-call";
import VolumeOff from "lucide-react-native/icons/volume-off";
import { Fragment, type ReactNode } from "react";
import type { Glyph } from "@/ui/Icon";
import { Stack } from "@/ui/Stack";
import { kindIcons } from "@/widgets/alerts/kind-icons";
import { PositionLine } from "@/widgets/alerts/PositionLine";
import { useServerNow } from "@/widgets/use-server-now";
import { Fact } from "./Fact";
import { useMyPosition } from "./use-my-position";

const icons: Record<Exclude<AlertFact["topic"], "kind" | "position">, Glyph> = {
  home: House,
  away: MapPinOff,
  place: MapPin,
  ask: MessageSquare,
  silence: VolumeOff,
  note: MessageSquare,
  called: PhoneCall,
  pleaseCall: Phone,
  notCalled: Phone,
};

export function AlertFacts({ alert }: { alert: AlertView }): ReactNode {
  const position = positionOf(alert);
  const mine = useMyPosition(alert.status === "active" && position !== null);
  useRosterPlace(alert);

  return (
    <Stack gap="sm">
      {alertFacts(alert, useServerNow()).map(({ topic, ...fact }) =>
        topic === "position" ? (
          <Fragment key={topic}>
            {position && mine && (
              <Fact icon={Footprints} strong={!alert.homeAddress} words={distanceWords(position, mine)} />
            )}
            {/* When there is an address, the coordinates are shown further down, by the map. */}
            {!(alert.homeAddress && position) && <PositionLine alert={alert} />}
          </Fragment>
        ) : (
          <Fact
            {...fact}
            icon={topic === "kind" ? kindIcons[alert.kind] : icons[topic]}
            key={topic}
            tone={topic === "pleaseCall" ? "danger" : undefined}
          />
        ),
      )}
    </Stack>
  );
}
