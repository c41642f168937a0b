import { useFocusEffect } from "@react-navigation/native";
import { useAttempt, useSender } from "@watch/client-core/features/emergency/account-sender";
import { ABANDONED_AFTER_MS, type Draft, flowOf, newDraft } from "@watch/client-core/features/emergency/flow";
import { useMe } from "@watch/client-core/features/accounts/queries";
import { isStillAway } from "@watch/client-core/features/emergency/position";
import type { NamedGroup } from "@watch/client-core/features/emergency/state";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import { type ReactNode, useCallback, useEffect, useLayoutEffect, useState } from "react";
import { useStore } from "zustand";
import { captureBackPress } from "@/device/lifecycle/back-press";
import type { ScreenProps } from "@/navigation/routes";
import type { FrameBasics } from "../parts/Frame";
import { askForPosition, useLocating, useLocatingState } from "../parts/locating";
import { useInView } from "../parts/use-in-view";
import { AttemptStep, CancelledStep } from "./AttemptStep";
import { CallStep } from "./CallStep";
import { GroupsStep } from "./GroupsStep";
import { KindStep } from "./KindStep";
import { PracticeEnd } from "./PracticeEnd";

type Props = ScreenProps<"Emergency">;

export function EmergencyScreen(props: Props): ReactNode {
  return props.route.params?.practice ? <Practice {...props} /> : <RealFlow {...props} />;
}

function RealFlow({ navigation }: Props): ReactNode {
  const { store } = flowOf(useAccount());
  const sender = useSender();
  const attempt = useAttempt();
  const home = useMe().data?.home;
  const draft = useStore(store, (state) => state.draft);
  const setDraft = (next: Draft | null): void => store.setState({ draft: next });
  const isSending = attempt?.progress.phase === "sending";
  const showsResult = isSending || draft?.step === "result";
  useInView(true);

  // An alert that is being sent is always shown, whichever way this screen was opened.
  useLayoutEffect(() => {
    if (isSending && draft?.step !== "result")
      store.setState({ draft: { ...newDraft(attempt.kind), step: "result" } });
  }, [isSending, draft, attempt, store]);

  const sentId = showsResult && attempt?.progress.phase === "sent" ? attempt.id : undefined;
  useLayoutEffect(() => {
    if (sentId) navigation.replace("MyAlert", { alertId: sentId, justSent: true });
  }, [sentId, navigation]);

  useEffect(
    () =>
      navigation.addListener("beforeRemove", () => {
        const hasReadResult = store.getState().draft?.step === "result";
        // An alert that gave up may have arrived after all, so it stays on Home until it is dismissed.
        if (hasReadResult && sender.state.getState().attempt?.progress.phase !== "gave_up") sender.dismiss();
        store.setState({ draft: null });
      }),
    [navigation, store, sender],
  );

  // Neighbours' alerts do not ring while the flow is open, so a forgotten flow closes itself.
  useEffect(() => {
    let touchedAt = sender.now();
    const unsubscribe = store.subscribe(() => (touchedAt = sender.now()));
    const timer = setInterval(() => {
      if (sender.state.getState().attempt?.progress.phase === "sending") touchedAt = sender.now();
      if (sender.now() - touchedAt >= ABANDONED_AFTER_MS && navigation.isFocused()) navigation.goBack();
    }, 1000);
    return () => {
      unsubscribe();
      clearInterval(timer);
    };
  }, [store, sender, navigation]);

  function send(chosen: Draft, groups: NamedGroup[] | null): void {
    const statements = { ...chosen.statements };
    if (isStillAway(home, sender.state.getState().bestFix, sender.now())) statements.awayFromHome ??= true;
    sender.send({ kind: chosen.kind, groups, ...statements });
    setDraft({ ...chosen, step: "result" });
    if (useLocatingState.getState().permission === "undecided") askForPosition();
  }

  if (showsResult && attempt) {
    const cancel = (choices: Draft): void => {
      sender.cancel();
      // The draft still knows the unticked groups when the list of groups has not loaded.
      const untickedGroupIds = [...choices.untickedGroupIds, ...(draft?.untickedGroupIds ?? [])];
      setDraft({ ...choices, untickedGroupIds, step: "cancelled" });
    };
    return <AttemptStep attempt={attempt} onBack={navigation.goBack} onCancel={cancel} />;
  }
  if (draft?.step === "cancelled")
    return <CancelledStep draft={draft} onBack={navigation.goBack} onDraft={setDraft} />;
  return <Steps draft={draft} onBack={navigation.goBack} onDraft={setDraft} onSend={send} />;
}

/** The same steps, on a draft of its own that is neither stored nor given to the sender. */
function Practice({ navigation }: Props): ReactNode {
  const [draft, setDraft] = useState<Draft | null>(null);
  const frame = {
    onBack: navigation.goBack,
    onLeavePractice: () => navigation.setParams({ practice: false }),
  };
  useLocating(true);

  if (draft?.step === "result")
    return <PracticeEnd {...frame} kind={draft.kind} onAgain={() => setDraft(null)} />;
  return (
    <Steps
      {...frame}
      draft={draft}
      onDraft={setDraft}
      onSend={(chosen) => setDraft({ ...chosen, step: "result" })}
    />
  );
}

type StepsProps = FrameBasics & {
  draft: Draft | null;
  onDraft: (draft: Draft | null) => void;
  onSend: (draft: Draft, groups: NamedGroup[] | null) => void;
};

function Steps({ draft, onDraft, onSend, onBack: leave, ...basics }: StepsProps): ReactNode {
  const onBack = useCallback(() => {
    if (!draft) leave();
    else onDraft(draft.step === "call" ? null : { ...draft, step: "call" });
  }, [draft, leave, onDraft]);
  useFocusEffect(useCallback(() => captureBackPress(onBack), [onBack]));
  const frame = { ...basics, onBack };

  if (!draft) return <KindStep {...frame} onChoose={(kind) => onDraft(newDraft(kind))} />;
  if (draft.step === "call") return <CallStep {...frame} draft={draft} onDraft={onDraft} />;
  return <GroupsStep {...frame} draft={draft} onDraft={onDraft} onSend={(groups) => onSend(draft, groups)} />;
}
