import { useSession } from "@watch/client-core/platform/session/hooks";
import { t } from "@watch/shared/i18n/translate";
import { serverAddress } from "@watch/shared/rules/server-address";
import { type ReactNode, useEffect } from "react";
import { serverCanChange } from "@/device/built-in-server";
import { useConfirm } from "@/ui/confirm";
import { toastError } from "@/ui/toast";
import { setPendingLink, usePendingLink } from "./pending-link";

/** An invitation may name its server. The link waits here until that is settled, and never changes the server unasked. */
export function LinkServerCheck(): ReactNode {
  const session = useSession();
  const confirm = useConfirm();
  const link = usePendingLink((state) => state.link);

  useEffect(() => {
    async function mayOpen(named: string): Promise<boolean> {
      const { account, serverUrl } = session.state.getState();
      const { data: server } = serverAddress({ allowHttp: __DEV__ }).safeParse(named);
      if (!serverCanChange || server === serverUrl) return true;
      if (!server) {
        toastError(t("This invitation does not name a secure server. Ask your coordinator for a new one."));
        return false;
      }
      const { host } = new URL(server);
      if (account) {
        toastError(
          t(
            "This invitation is for another server, {host}. To use it, sign out in Settings and open it again.",
            { host },
          ),
        );
        return false;
      }
      const agreed = await confirm({
        title: t("Use the server {host}?", { host }),
        message: t(
          "The invitation is for a group on that server. Whoever runs it will get your e-mail address and your alerts, so go on only if you trust the person who invited you.",
        ),
        confirmLabel: t("Use this server"),
      });
      if (agreed) await session.chooseServer(server);
      return agreed;
    }

    if (link?.server) {
      void mayOpen(link.server).then(
        (open) => setPendingLink(open ? { ...link, server: null } : null),
        toastError,
      );
    }
  }, [link, session, confirm]);

  return null;
}
