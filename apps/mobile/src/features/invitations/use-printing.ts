import { useMutation } from "@tanstack/react-query";
import { apiQuery } from "@watch/client-core/platform/query/queries";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import type { Group } from "@watch/shared/contracts/groups";
import { accountApi } from "@watch/shared/contracts/accounts";
import { serverApi } from "@watch/shared/contracts/server";
import { t } from "@watch/shared/i18n/translate";
import { shownName } from "@watch/shared/rules/names";
import { wordedIn } from "@/device/language/language";
import { printPage } from "@/device/sharing/print";
import { toastError } from "@/ui/toast";
import { type PrintedCode, printedInvitations } from "./printed-invitations";

type Source = () => Promise<(Omit<PrintedCode, "code"> & { code?: string | null })[]>;

export function usePrinting(group: Group): { print: (source: Source) => void; busy: boolean } {
  const account = useAccount();
  const { queryClient } = account;

  async function print(source: Source): Promise<void> {
    const [items, me, { publicUrl }] = await Promise.all([
      source(),
      queryClient.ensureQueryData(apiQuery(account, accountApi.read, {})),
      queryClient.fetchQuery(apiQuery(account, serverApi.about, {})),
    ]);
    const codes = items.flatMap(({ code, ...rest }) => (code ? [{ ...rest, code }] : []));
    if (codes.length === 0) return toastError(t("There is nothing left to print."));
    const letterhead = {
      groupName: group.name,
      inviter: shownName(me.displayName),
      publicUrl,
      approvalRequired: group.approvalRequired,
    };
    await printPage(await wordedIn(group.language, () => printedInvitations(letterhead, codes)));
  }

  const { mutate, isPending } = useMutation({ mutationFn: print, onError: toastError }, queryClient);
  return { print: mutate, busy: isPending };
}
