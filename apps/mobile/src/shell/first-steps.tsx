import { useNavigation } from "@react-navigation/native";
import { useMyGroups } from "@watch/client-core/features/groups/queries";
import { t } from "@watch/shared/i18n/translate";
import { type ReactNode, use, useCallback, useEffect, useState } from "react";
import { homeStep } from "@/features/accounts/home/HomeStep";
import { positionStep } from "@/features/accounts/profile/PositionStep";
import type { FeatureScreens, FirstStep, ScreenProps } from "@/navigation/routes";
import { Stack } from "@/ui/Stack";
import { TapGuard } from "@/ui/TapGuard";
import { FinishSetUpContext } from "./SetUpProvider";
import { reachStep } from "@/features/notifications/AlertReachScreen";
import { useCalm } from "./use-calm";

/** In order. Saving an address asks for the location permission, and the position step then skips itself. */
const steps: Record<string, FirstStep> = { home: homeStep, position: positionStep, reach: reachStep };

function WelcomeScreen({ route, navigation }: ScreenProps<"Welcome">): ReactNode {
  const [name = "", ...later] = route.params.steps.split("-");
  const rest = later.join("-");
  const Step = steps[name]?.Screen;

  const next = useCallback(() => {
    if (rest) navigation.setParams({ steps: rest });
    else if (navigation.isFocused()) navigation.goBack();
  }, [navigation, rest]);
  useEffect(() => {
    if (!Step) next();
  }, [Step, next]);

  return (
    <Stack gap="none" grow key={name}>
      {Step && <Step onDone={next} />}
      <TapGuard />
    </Stack>
  );
}

/** The steps come after a sign-in, and after the first group. Someone without a group has nobody to alert yet. */
function FirstSteps(): ReactNode {
  const finishSetUp = use(FinishSetUpContext);
  const groupCount = useMyGroups().data?.items.length;
  const [hadNoGroup, setHadNoGroup] = useState(false);
  if (groupCount === 0 && !hadNoGroup) setHadNoGroup(true);

  const finish = useCallback(() => {
    setHadNoGroup(false);
    finishSetUp?.();
  }, [finishSetUp]);

  return groupCount && (hadNoGroup || finishSetUp) ? <Opener onOpened={finish} /> : null;
}

/** Waits until no alert is active and a tab or a group is in front, so that it covers no alert, link or form. */
function Opener({ onOpened }: { onOpened: () => void }): null {
  const navigation = useNavigation();
  const isCalm = useCalm();
  // oxlint-disable-next-line react/hooks -- the list of steps never changes
  const answers = Object.entries(steps).map(([name, step]) => ({ name, isDue: step.useIsDue() }));
  const isKnown = answers.every(({ isDue }) => isDue !== undefined);
  const due = answers.flatMap(({ name, isDue }) => (isDue ? name : [])).join("-");

  useEffect(() => {
    if (!isCalm || !isKnown) return;
    function open(): void {
      const inFront = navigation.getState()?.routes.at(-1)?.name ?? "Tabs";
      if (inFront !== "Tabs" && inFront !== "Group") return;
      onOpened();
      if (due) navigation.navigate("Welcome", { steps: due });
    }
    open();
    return navigation.addListener("state", open);
  }, [isCalm, isKnown, due, navigation, onOpened]);

  return null;
}

export const screens: FeatureScreens = {
  stack: { Welcome: { getComponent: () => WelcomeScreen, options: () => ({ title: t("Welcome") }) } },
  appWide: [FirstSteps],
};
