import type { AlertView } from "@watch/shared/contracts/alerts";
import { neighbourAdvice } from "@watch/shared/rules/alert-advice";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space } from "@/theme/scales";
import { themedStyles } from "@/theme/theme";
import { Column } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { useCramped } from "@/ui/use-cramped";
import { Call112 } from "@/widgets/Call112";
import { AnswerButtons } from "./AnswerButtons";

/** With less height than this, counted at normal text size, answers in the foot would leave no room for the address. */
const ANSWERS_FROM_HEIGHT = 330;

/** Very large text would push the answers far down the page, so they move to its foot. */
export function useAnswersInFoot(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return useCramped() && height / fontScale >= ANSWERS_FROM_HEIGHT;
}

type AlertFootProps = { alert: AlertView; withAnswers: boolean; onCall: () => void };

/** Call 112 stays in view, however far the alert's page is scrolled. */
export function AlertFoot({ alert, withAnswers, onCall }: AlertFootProps): ReactNode {
  const styles = useStyles();
  const { left, right, bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.foot, { paddingLeft: left, paddingRight: right, paddingBottom: bottom }]}>
      <Column style={withAnswers ? styles.crowded : styles.call}>
        <Call112 brief={useCramped()} onPress={onCall} practice={alert.drill} />
        {withAnswers && <AnswerButtons alert={alert} compact />}
        {/* Someone who answers in the foot may not have scrolled to the safety advice. */}
        {withAnswers && alert.myResponse.answer === "coming" && (
          <Text centred tone="pinned" variant="label">
            {neighbourAdvice(alert).lead}
          </Text>
        )}
      </Column>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  foot: { backgroundColor: colours.page, borderTopWidth: 1, borderColor: colours.line },
  call: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  crowded: { flexDirection: "column-reverse", gap: space.xs, padding: space.xs },
}));
