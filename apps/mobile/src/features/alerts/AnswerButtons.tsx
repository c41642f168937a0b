import { alertResponses, useLocalResponse } from "@watch/client-core/features/alerts/responses";
import { takeoverOf } from "@watch/client-core/features/alerts/takeover";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import type { AlertView } from "@watch/shared/contracts/alerts";
import { t } from "@watch/shared/i18n/translate";
import type { Answer } from "@watch/shared/rules/alert-response";
import Ban from "lucide-react-native/icons/ban";
import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import Eye from "lucide-react-native/icons/eye";
import Footprints from "lucide-react-native/icons/footprints";
import PhoneCall from "lucide-react-native/icons/phone-call";
import { type ReactNode, useRef } from "react";
import { radius, space, target } from "@/theme/scales";
import { themedStyles } from "@/theme/theme";
import { type Glyph, Icon } from "@/ui/Icon";
import { Row } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";
import { answersTo, hasAnswer, answerLabel } from "@watch/shared/rules/alert-answers";

const icons: Record<Answer, Glyph> = {
  coming: Footprints,
  watching: Eye,
  called_112: PhoneCall,
  cannot_help: Ban,
};

/** A shaky finger's second tap must not take the answer back. */
const DOUBLE_TAP_MS = 600;

/** `compact` fits all four into the foot of the screen, where the text is very large. */
type AnswerButtonsProps = { alert: AlertView; compact?: boolean };

/** One tap answers and another takes it back. A button turns green only once the server has the answer. */
export function AnswerButtons({ alert, compact }: AnswerButtonsProps): ReactNode {
  const styles = useStyles();
  const account = useAccount();
  const { unconfirmed, struggling } = useLocalResponse(alert.id);
  const lastPress = useRef<{ answer: Answer; at: number }>(undefined);

  const intended = { ...alert.myResponse, ...unconfirmed };

  function press(answer: Answer): void {
    const at = performance.now();
    if (lastPress.current?.answer === answer && at - lastPress.current.at < DOUBLE_TAP_MS) return;
    lastPress.current = { answer, at };
    const on = !hasAnswer(intended, answer);
    takeoverOf(account).touch(alert.id);
    alertResponses(account).respond(
      alert.id,
      answer === "called_112" ? { called112: on } : { answer: on ? answer : null },
    );
  }

  return (
    <Row aria-label={t("Your answer")} gap={compact ? "xs" : "sm"} role="group" style={styles.grid} wrap>
      {answersTo(alert).map((answer) => {
        const isConfirmed = hasAnswer(alert.myResponse, answer);
        const changing = isConfirmed !== hasAnswer(intended, answer);
        const filled = isConfirmed && !changing;
        const tone = filled ? "onFill" : "strong";
        return (
          <Touchable
            aria-busy={changing}
            aria-checked={isConfirmed}
            aria-label={answerLabel(answer, alert)}
            key={answer}
            onPress={() => press(answer)}
            role="checkbox"
            style={[
              styles.answer,
              compact && styles.compact,
              changing && styles.changing,
              filled && styles.confirmed,
            ]}
          >
            {changing && struggling ? (
              <Text centred tone="danger" variant="label">
                {t("Not told yet")}
              </Text>
            ) : (
              (!compact || changing || filled) && (
                <Icon
                  glyph={changing ? Clock : filled ? Check : icons[answer]}
                  size={compact ? 16 : 22}
                  tone={tone}
                />
              )
            )}
            <Text centred tone={tone} variant={compact ? "secondary" : "large"} weight="bold">
              {answerLabel(answer, alert)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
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
  compact: { minHeight: target.normal, gap: 0, padding: 0 },
  changing: { borderStyle: "dashed", borderColor: colours.blueText, backgroundColor: colours.selected },
  confirmed: { borderColor: colours.greenFill, backgroundColor: colours.greenFill },
}));
