import type { UseQueryResult } from "@tanstack/react-query";
import { errorMessage, isApiError } from "@watch/client-core/platform/http/errors";
import { useSession } from "@watch/client-core/platform/session/hooks";
import { invitationApi, type Welcome } from "@watch/shared/contracts/invitations";
import { t } from "@watch/shared/i18n/translate";
import type { ReactNode } from "react";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { randomId } from "@/device/random-id";
import { storage } from "@/device/storage/storage";
import { finishInvitation } from "@/navigation/pending-invitation";
import { Button } from "@/ui/Button";
import { Callout } from "@/ui/Callout";
import { PendingState } from "@/ui/States";
import { toastError } from "@/ui/toast";
import { InvitedForm } from "../InvitedForm";

// A sheet works once. If the response is lost, this secret lets the phone ask again, also after a restart.
const useUnanswered = create(
  persist<{ attempt: string | null }>(() => ({ attempt: null }), {
    name: "sheet-attempt",
    storage: createJSONStorage(() => storage),
  }),
);

type Props = { code: string; welcome: UseQueryResult<Welcome>; onEntering: (isEntering: boolean) => void };

/** Signs in, names the account and joins, from a paper invitation. */
export function SheetStep({ code, welcome, onEntering }: Props): ReactNode {
  const session = useSession();
  const unanswered = useUnanswered(({ attempt }) => attempt);

  async function join(displayName?: string): Promise<void> {
    const attempt = unanswered ?? randomId();
    useUnanswered.setState({ attempt });
    await session
      .signInWith(async (api) => {
        const signedIn = await api(invitationApi.signIn, { body: { code, displayName, attempt } });
        onEntering(true);
        finishInvitation(welcome.data?.groupId);
        return signedIn;
      })
      .finally(() => onEntering(false));
    useUnanswered.setState({ attempt: null });
  }

  if (welcome.data) return <InvitedForm onJoin={join} welcome={welcome.data} />;
  if (!isApiError(welcome.error) || welcome.error.status !== 404) return <PendingState query={welcome} />;
  if (unanswered && welcome.error.problem.code === "invitation_accepted") {
    return <Button label={t("Finish joining")} onPress={() => void join().catch(toastError)} />;
  }
  return <Callout announced kind="warning" message={errorMessage(welcome.error)} />;
}
