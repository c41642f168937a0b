import { alertResponses, type Untold, useTelling } from "@watch/client-core/alerts/responses";
import { takeoverOf } from "@watch/client-core/alerts/takeover";
import { useAccount } from "@watch/client-core/session/hooks";
import type { AlertResponse, AlertView, HelpAnswer } from "@watch/shared/contracts/alerts";
import Ban from "lucide-react-native/icons/ban";
import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import Eye from "lucide-react-native/icons/eye";
import Footprints from "lucide-react-native/icons/footprints";
import PhoneCall from "lucide-react-native/icons/phone-call";
import { type ReactNode, useRef } from "react";
import { useWindowDimensions } from "react-native";
import { radius, space, target } from "../../theme/scales";
import { themedStyles } from "../../theme/theme";
import { type Glyph, Icon } from "../../ui/Icon";
import { NoticeBox } from "../../ui/NoticeBox";
import { Row, Stack } from "../../ui/Stack";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";

type Answer = HelpAnswer | "called_112";

const answers: Record<Answer, { label: string; icon: Glyph }> = {
  coming: { label: "I'm coming", icon: Footprints },
  watching: { label: "I'm watching", icon: Eye },
  called_112: { label: "I called 112", icon: PhoneCall },
  cannot_help: { label: "I can't help", icon: Ban },
};

// Going there is the first thing to offer only when nobody would be put in danger by it.
const forInjury: Answer[] = ["coming", "called_112", "watching", "cannot_help"];
const forDanger: Answer[] = ["called_112", "watching", "coming", "cannot_help"];

/** A shaky finger's second tap must not take the answer back. */
const DOUBLE_TAP_MS = 600;
const TWO_COLUMNS_FROM = 300;

function holds(response: Untold | AlertResponse, answer: Answer): boolean {
  return answer === "called_112" ? response.called112 === true : response.answer === answer;
}

/** One tap answers and another takes it back. A button turns green only once the server has the answer. */
export function AnswerButtons({ alert }: { alert: AlertView }): ReactNode {
  const styles = useStyles();
  const account = useAccount();
  const { untold, struggling, refusal } = useTelling(alert.id);
  const lastPress = useRef<{ answer: Answer; at: number }>(undefined);
  const { width, fontScale } = useWindowDimensions();
  const narrow = width / fontScale < TWO_COLUMNS_FROM;
  const meant = { ...alert.myResponse, ...untold };
  const order = alert.kind === "injury" ? forInjury : forDanger;
  const waiting = "answer" in untold || "called112" in untold;
  const labelOf = (answer: Answer): string =>
    alert.drill && answer === "called_112" ? "I would call 112" : answers[answer].label;
  const told = order
    .filter((answer) => holds(alert.myResponse, answer))
    .map((answer) => `“${labelOf(answer)}”`);

  function press(answer: Answer): void {
    const at = performance.now();
    if (lastPress.current?.answer === answer && at - lastPress.current.at < DOUBLE_TAP_MS) return;
    lastPress.current = { answer, at };
    const on = !holds(meant, answer);
    takeoverOf(account).touch(alert.id);
    alertResponses(account).tell(
      alert.id,
      answer === "called_112" ? { called112: on } : { answer: on ? answer : null },
    );
  }

  return (
    <Stack gap="sm">
      <Row aria-label="Your answer" role="group" style={styles.grid} wrap>
        {order.map((answer) => {
          const isTold = holds(alert.myResponse, answer);
          const changing = isTold !== holds(meant, answer);
          const filled = isTold && !changing;
          const tone = filled ? "onFill" : "strong";
          return (
            <Touchable
              aria-busy={changing}
              aria-checked={isTold}
              aria-label={labelOf(answer)}
              key={answer}
              onPress={() => press(answer)}
              role="checkbox"
              style={[
                styles.answer,
                narrow && styles.fullWidth,
                changing && styles.changing,
                filled && styles.told,
              ]}
            >
              {changing && struggling ? (
                <Text centred tone="danger" variant="label">
                  Not told yet
                </Text>
              ) : (
                <Icon
                  glyph={changing ? Clock : filled ? Check : answers[answer].icon}
                  size={22}
                  tone={tone}
                />
              )}
              <Text centred tone={tone} variant="large">
                {labelOf(answer)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      {refusal ? <NoticeBox kind="danger" message={refusal} title="Your answer was not sent" /> : null}
      {waiting && struggling && (
        <NoticeBox
          announced
          kind="warning"
          message={`${alert.senderName} may not have your latest answer. The app keeps trying while it is open.`}
          title="No connection"
        />
      )}
      {waiting && !struggling && <NoticeBox icon={Clock} message="Sending your answer…" />}
      {!waiting && told.length > 0 && (
        <NoticeBox
          announced
          kind="success"
          message={`You answered ${told.join(" and ")}. Tap again to take it back.`}
        />
      )}
    </Stack>
  );
}

const useStyles = themedStyles((colours) => ({
  grid: { alignItems: "stretch" },
  answer: {
    flexGrow: 1,
    flexBasis: "45%",
    userSelect: "none",
    minHeight: target.emergency,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    padding: space.xs,
    borderRadius: radius.button,
    borderWidth: 2,
    borderColor: colours.fieldEdge,
    backgroundColor: colours.tile,
  },
  fullWidth: { flexBasis: "100%" },
  changing: { borderStyle: "dashed", borderColor: colours.blueText, backgroundColor: colours.selected },
  told: { borderColor: colours.greenFill, backgroundColor: colours.greenFill },
}));
