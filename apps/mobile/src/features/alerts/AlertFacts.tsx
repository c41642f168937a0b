import type { AlertView } from "@watch/shared/contracts/alerts";
import { distanceWords, positionOf } from "@watch/shared/rules/alert-position";
import { kindNames } from "@watch/shared/rules/alert-words";
import Footprints from "lucide-react-native/icons/footprints";
import House from "lucide-react-native/icons/house";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import MessageSquare from "lucide-react-native/icons/message-square";
import Phone from "lucide-react-native/icons/phone";
import PhoneCall from "lucide-react-native/icons/phone-call";
import VolumeOff from "lucide-react-native/icons/volume-off";
import type { ReactNode } from "react";
import { Stack } from "@/ui/Stack";
import { kindIcons } from "@/widgets/alerts/kind-icons";
import { PositionLine } from "@/widgets/alerts/PositionLine";
import { Fact } from "./Fact";
import { useMyPosition } from "./use-my-position";

/** The app never knows that 112 was called, so it reports only what people say. */
function CallFact({ alert }: { alert: AlertView }): ReactNode {
  const { senderName, senderCall, called112Count, helpers, myResponse } = alert;
  const others = called112Count - 1;
  const caller = helpers.find(({ called112 }) => called112)?.displayName ?? "A neighbour";

  if (senderCall === "called")
    return <Fact icon={PhoneCall} words={`${senderName} says they have called 112`} />;
  if (myResponse.called112 && others <= 0)
    return <Fact icon={PhoneCall} words="You have said that you called 112" />;
  if (called112Count > 0) {
    const who = others > 0 ? `${caller} and ${others} more say` : `${caller} says`;
    return <Fact icon={PhoneCall} words={`${who} they have called 112`} />;
  }
  if (senderCall === "please_call") {
    return <Fact icon={Phone} strong tone="danger" words={`${senderName} asks you to call 112`} />;
  }
  return <Fact icon={Phone} words="Nobody has said that they called 112" />;
}

/** Where it is and what has been said: what a neighbour needs before deciding. */
export function AlertFacts({ alert }: { alert: AlertView }): ReactNode {
  const { senderName, homeAddress, awayFromHome, cannotTalk, note, drill, kind, status } = alert;
  const active = status === "active";
  const position = positionOf(alert);
  const mine = useMyPosition(active && position !== null);

  if (drill)
    return <Fact icon={kindIcons[kind]} label="The pretend emergency" strong words={kindNames[kind]} />;
  return (
    <Stack gap="sm">
      {homeAddress ? <Fact icon={House} label={`${senderName}'s home`} strong words={homeAddress} /> : null}
      {awayFromHome && <Fact icon={MapPinOff} strong words={`${senderName} is not at home`} />}
      {position && mine && (
        <Fact icon={Footprints} strong={!homeAddress} words={distanceWords(position, mine)} />
      )}
      {/* When there is an address, the coordinates are shown further down, by the map. */}
      {!homeAddress && <PositionLine alert={alert} />}
      {cannotTalk && active && (
        <Fact
          icon={VolumeOff}
          more="Don't phone them or call out."
          strong
          words={`${senderName} can't talk`}
        />
      )}
      {note ? <Fact icon={MessageSquare} label={`${senderName} writes`} words={note} /> : null}
      {(active || alert.outcome === "unconfirmed") && <CallFact alert={alert} />}
    </Stack>
  );
}
