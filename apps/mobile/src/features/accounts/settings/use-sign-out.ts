import { useSession } from "@watch/client-core/platform/session/hooks";
import { clearAddressBar } from "@/device/sharing/links";

/** Signs out, so that whoever signs in next starts on Home. */
export function useSignOut(): () => Promise<void> {
  const session = useSession();
  return () => session.signOut().finally(clearAddressBar);
}
