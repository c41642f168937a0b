import { useNavigation } from "@react-navigation/native";
import { takeoverOf } from "@watch/client-core/features/alerts/takeover";
import { useMyGroups } from "@watch/client-core/features/groups/queries";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import type { AlertView } from "@watch/shared/contracts/alerts";
import type { AlertId } from "@watch/shared/contracts/ids";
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
      label="I have a real emergency"
      onPress={() => {
        takeover.close(drillId);
        navigation.navigate("Emergency");
      }}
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
      <Screen key={`${displayState} ${alert.myResponse.news?.revision}`} margin="none">
        <AlertBanner alert={alert} />
        <Stack gap="md" padded style={styles.body}>
          {displayState === "unconfirmed" && (
            <Text tone="strong">
              This is not an all-clear. If you think that {alert.senderName} may still need help, call 112.
            </Text>
          )}
          {alert.closures.map(({ groupId, byName, reason, closedAt }) => (
            <Callout
              key={groupId}
              message={`“${reason}”${alert.status === "active" ? `\nThis is not an all-clear: ${alert.senderName} has not ended the alert.` : ""}`}
              title={`${byName} closed it for ${groups.find(({ id }) => id === groupId)?.name ?? "your group"} at ${momentWords(closedAt, account.serverNow())}`}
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
              <Callout message={more} title="What to do" />
              {groups.map(({ id, name, emergencyInstructions }) =>
                emergencyInstructions ? (
                  <Callout key={id} message={emergencyInstructions} title={`Instructions from ${name}`} />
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
            {groups.length > 0 && `Sent to ${groups.map(({ name }) => name).join(", ")}. `}
            This app does not contact the emergency services.
          </Text>
          {!alert.drill && groups.some(({ role }) => role === "member") && (
            <ComplaintLink label="Complain about misuse" postId={alert.id} postType="alert" />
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
