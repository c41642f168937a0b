import { useNavigation } from "@react-navigation/native";
import { useMe } from "@watch/client-core/features/accounts/queries";
import { t } from "@watch/shared/i18n/translate";
import { useServerFacts } from "@watch/client-core/platform/query/server-facts";
import { type ReactNode, useState } from "react";
import { deviceKind } from "@/device/device-kind";
import type { FirstStep } from "@/navigation/routes";
import { Button, Link } from "@/ui/Button";
import { Callout } from "@/ui/Callout";
import { RowCard } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { Screen } from "@/ui/Screen";
import { Sheet } from "@/ui/Sheet";
import { Stack } from "@/ui/Stack";
import { LoadingState } from "@/ui/States";
import { Text } from "@/ui/Text";
import { DeviceRows } from "@/widgets/DeviceRows";
import { NotificationBanner } from "@/widgets/NotificationBanner";
import { askForNotifications, useNotificationPermission } from "@/widgets/use-notification-permission";
import { StepBody, stepTitles } from "./ReachSteps";
import { type ReachCheck, useVerdict } from "./use-verdict";
import type { Step } from "./verdict";
import { verdictWords } from "./verdict-words";

function OtherWays({ check }: { check: ReachCheck }): ReactNode {
  const { phone, next } = check;
  const navigation = useNavigation();
  const hasNoEmail = useMe().data?.email === null;
  const [opened, open] = useState<Step>();
  const offered: (Step | false)[] = [
    (phone?.texts === "available" || Boolean(phone?.number)) && "number",
    Boolean(phone?.number) && "contact",
    deviceKind.system !== "ios" && "ntfy",
    "test",
  ];
  const steps = offered.filter((step) => step !== false).filter((step) => step !== next);
  return (
    <>
      {steps.length > 0 && (
        <RowCard>
          {steps.map((step) => (
            <ListRow chevron key={step} onPress={() => open(step)} title={stepTitles[step]()} />
          ))}
        </RowCard>
      )}
      {hasNoEmail && (
        <Button
          kind="outline"
          label={t("Add an e-mail address")}
          onPress={() => navigation.navigate("EmailAddress")}
        />
      )}
      <DeviceRows />
      <NotificationBanner />
      {opened && (
        <Sheet onClose={() => open(undefined)} title={stepTitles[opened]()}>
          <StepBody check={check} onDone={() => open(undefined)} step={opened} />
        </Sheet>
      )}
    </>
  );
}

function VerdictAndStep({ check }: { check: ReachCheck }): ReactNode {
  const { standing } = check;
  const [showsAll, setShowsAll] = useState(false);
  // Switching to Messages or to ntfy drops the connection, which must not take away a step that is half done.
  const [next, setNext] = useState(check.next);
  if (standing !== "offline" && next !== check.next) setNext(check.next);

  if (!standing) return <LoadingState />;
  return (
    <Stack gap="xxl">
      <Callout announced {...verdictWords[standing]()} />
      {next && (
        <Stack>
          <Text variant="subheading">{stepTitles[next]()}</Text>
          <StepBody check={check} step={next} />
        </Stack>
      )}
      {showsAll ? (
        <OtherWays check={check} />
      ) : (
        <Link centred label={t("More choices")} onPress={() => setShowsAll(true)} />
      )}
    </Stack>
  );
}

export function AlertReachScreen(): ReactNode {
  return (
    <Screen margin="settings">
      <VerdictAndStep check={useVerdict()} />
    </Screen>
  );
}

function ReachStep({ onDone }: { onDone: () => void }): ReactNode {
  const check = useVerdict();
  const permission = useNotificationPermission();
  const isYes = check.standing && verdictWords[check.standing]().kind === "success";

  function finish(): void {
    // The phone app cannot ring from the background without it, so it asks after "Not now" too.
    if (permission === "undecided" && (isYes || !deviceKind.inBrowser)) askForNotifications();
    onDone();
  }

  return (
    <Screen
      footer={
        isYes ? (
          <Button kind="green" label={t("Done")} onPress={finish} />
        ) : (
          <Button kind="grey" label={t("Not now")} onPress={finish} />
        )
      }
      margin="form"
    >
      <Text variant="title">{t("Will alerts reach me?")}</Text>
      <VerdictAndStep check={check} />
    </Screen>
  );
}

/** Each sign-in may be on another phone. A demo wakes nobody. */
export const reachStep: FirstStep = { useIsDue: () => !useServerFacts()?.demo, Screen: ReachStep };
