import { useChangeProfile, useMe } from "@watch/client-core/features/accounts/queries";
import { useEffect } from "react";
import { useLanguageChoice, wantedLanguage } from "@/device/language/language";

/** The app follows the account's language, unless one was just chosen here or the account has none. */
export function AccountLanguage(): null {
  const { data: me, dataUpdatedAt } = useMe();
  const { mutate: changeProfile } = useChangeProfile();
  const { choice, unsaved } = useLanguageChoice();
  const stored = me?.language;

  useEffect(() => {
    if (stored === undefined) return;
    const wanted = choice ?? wantedLanguage();
    if (stored === wanted) {
      if (unsaved) useLanguageChoice.setState({ unsaved: false });
    } else if (stored && !unsaved) useLanguageChoice.setState({ choice: stored });
    else if (unsaved || wanted !== "en") changeProfile({ body: { language: wanted } });
    // oxlint-disable-next-line react/exhaustive-effect-dependencies -- each new reading tries a failed save again
  }, [stored, dataUpdatedAt, choice, unsaved, changeProfile]);
  return null;
}
