import { useNavigation } from "@react-navigation/native";
import { takeoverOf } from "@watch/client-core/features/alerts/takeover";
import { useMyGroups } from "@watch/client-core/features/groups/queries";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import type { AlertView } from "@watch/shared/contracts/alerts";
import type { AlertId } from "@watch/shared/contracts/ids";
import { t } from "@watch/shared/i18n/translate";
import { neighbourAdvice } from "@watch/shared/rules/alert-advice";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { space } from "@/theme/scales";
import { Button } from "@/ui/Button";
import { Callout } from "@/ui/Callout";
import { Screen } from "@/ui/Screen";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { momentWords } from "@/widgets/alerts/alert-times";
import { displayStateOf } from "@watch/shared/rules/alert-display";
import { Helpers } from "@/widgets/alerts/Helpers";
import { ReplyThread, UnsentReply } from "@/widgets/alerts/ReplyThread";
import { ComplaintLink } from "@/widgets/complaints/ComplaintLink";
import { AlertBanner } from "./AlertBanner";
import { AlertFacts } from "./AlertFacts";
import { AlertFoot, useAnswersInFoot } from "./AlertFoot";
import { AlertNews } from "./AlertNews";
import { AlertMap } from "./AlertMap";
import { AnswerButtons } from "./AnswerButtons";
import { AnswerStatus } from "./AnswerStatus";
import { CoordinatorClosing } from "./CoordinatorClosing";
import { HeldAlert } from "./HeldAlert";

/** A drill covers the Emergency button, so it must offer one of its own. */
function RealEmergency({ drillId }: { drillId: AlertId }): ReactNode {
  const takeover = takeoverOf(useAccount());
  const navigation = useNavigation();
  return (
    <Button
      kind="danger"
      label={t("I have a real emergency")}
      onPress={() => {
        takeover.close(drillId);
        navigation.navigate("Emergency");
      }}
    />
  );
}

type ClosureNoteProps = { alert: AlertView; closure: AlertView["closures"][number]; groupName?: string };

function ClosureNote({ alert, closure, groupName }: ClosureNoteProps): ReactNode {
  const { byName: name, reason, closedAt } = closure;
  const time = momentWords(closedAt, useAccount().serverNow());
  const warning = t("This is not an all-clear: {name} has not ended the alert.", { name: alert.senderName });
  return (
    <Callout
      message={alert.status === "active" ? `“${reason}”\n${warning}` : `“${reason}”`}
      title={
        groupName
          ? t("{name} closed it for {groupName} at {time}", { name, groupName, time })
          : t("{name} closed it for your group at {time}", { name, time })
      }
    />
  );
}

/** An alert as a neighbour sees it, most urgent first. A touch anywhere on it counts as having seen it. */
export function AlertDetails({ alert }: { alert: AlertView }): ReactNode {
  const account = useAccount();
  const groups = useMyGroups().data?.items.filter(({ id }) => alert.groupIds.includes(id)) ?? [];
  const displayState = displayStateOf(alert);
  const needsAnswer = displayState === "emergency" || displayState === "drill";
  const answersInFoot = useAnswersInFoot();
  const { lead, more } = neighbourAdvice(alert);
  const heldIn = groups.filter(
    ({ id }) => alert.heldGroupIds?.includes(id) && !alert.closures.some(({ groupId }) => groupId === id),
  );
  const touch = (): void => takeoverOf(account).touch(alert.id);

  return (
    <Stack gap="none" grow onPointerDown={touch} onTouchStart={touch} style={styles.callFirst}>
      {displayState !== "clear" && displayState !== "drillOver" && (
        <AlertFoot alert={alert} onCall={touch} withAnswers={needsAnswer && answersInFoot} />
      )}
      {/* The key scrolls the page back to the top when the alert ends, or changes under a helper. */}
      <Screen
        key={needsAnswer ? `${displayState} ${alert.myResponse.news?.revision}` : displayState}
        margin="none"
      >
        <AlertBanner alert={alert} />
        <Stack gap="md" padded style={styles.body}>
          {displayState === "unconfirmed" && (
            <Text tone="strong">
              {t("This is not an all-clear. If you think that {name} may still need help, call 112.", {
                name: alert.senderName,
              })}
            </Text>
          )}
          {alert.closures.map((closure) => (
            <ClosureNote
              alert={alert}
              closure={closure}
              groupName={groups.find(({ id }) => id === closure.groupId)?.name}
              key={closure.groupId}
            />
          ))}
          <UnsentReply alert={alert} />
          {displayState === "drill" && <RealEmergency drillId={alert.id} />}
          {displayState === "emergency" && <AlertNews alert={alert} />}
          <AlertFacts alert={alert} />
          {needsAnswer && (
            <>
              <Callout icon={ShieldAlert} kind="pinned" title={lead} />
              {!answersInFoot && <AnswerButtons alert={alert} />}
              <AnswerStatus alert={alert} />
              {heldIn.map((group) => (
                <HeldAlert alert={alert} group={group} key={group.id} />
              ))}
              <Callout message={more} title={t("What to do")} />
              {groups.map(({ id, name, emergencyInstructions }) =>
                emergencyInstructions ? (
                  <Callout
                    key={id}
                    message={emergencyInstructions}
                    title={t("Instructions from {name}", { name })}
                  />
                ) : null,
              )}
            </>
          )}
          <AlertMap alert={alert} />
          <Helpers alert={alert} />
          <ReplyThread alert={alert} />
          {displayState === "emergency" && (
            <CoordinatorClosing alert={alert} groups={groups.filter((group) => !heldIn.includes(group))} />
          )}
          <Text tone="muted" variant="secondary">
            {groups.length > 0 &&
              `${t("Sent to {groupNames}.", { groupNames: groups.map(({ name }) => name).join(", ") })} `}
            {t("This app does not contact the emergency services.")}
          </Text>
          {!alert.drill && groups.some(({ role }) => role === "member") && (
            <ComplaintLink label={t("Complain about misuse")} postId={alert.id} postType="alert" />
          )}
        </Stack>
      </Screen>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Lowest on the screen, and first for a keyboard or a screen reader.
  callFirst: { flexDirection: "column-reverse" },
  body: { paddingVertical: space.md },
});
