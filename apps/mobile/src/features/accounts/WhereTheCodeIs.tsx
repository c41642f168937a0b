import type { MailFacts } from "@watch/shared/contracts/server";
import { t } from "@watch/shared/i18n/translate";
import { demo as sample } from "@watch/shared/rules/demo";
import type { ReactNode } from "react";
import { Callout } from "@/ui/Callout";
import { Text } from "@/ui/Text";

/** `alreadyMailed`: the server sent nothing now, because so many mails have just gone to this address. */
export type CodeMail = MailFacts & { email: string; alreadyMailed?: boolean };

export function WhereTheCodeIs({ email, demo, mail, mailDelayed, alreadyMailed }: CodeMail): ReactNode {
  if (demo) {
    return (
      <Callout
        announced
        message={t("This is a demo, so nothing was e-mailed. The code is {code}.", {
          code: sample.signInCode,
        })}
      />
    );
  }
  if (alreadyMailed) {
    return (
      <Callout
        announced
        kind="warning"
        message={t(
          "Many codes have just been requested for {email}, so no new one was sent. Use the code or the link in the latest e-mail, or try again in 15 minutes.",
          { email },
        )}
      />
    );
  }
  if (mail === "terminal") {
    return (
      <Callout
        announced
        message={t(
          "This server has no e-mail set up. The code for {email} is printed in the terminal where the server runs.",
          { email },
        )}
        title={t("Nothing was e-mailed")}
      />
    );
  }
  if (mailDelayed) {
    return (
      <Callout
        announced
        kind="warning"
        message={t(
          "The server cannot send e-mail just now, and keeps trying. If nothing reaches {email} in 15 minutes, ask for a new code.",
          { email },
        )}
        title={t("Mail is delayed")}
      />
    );
  }
  return (
    <Text centred tone="muted">
      {t("A code is on its way to {email}. If it does not come, look in your junk mail.", { email })}
    </Text>
  );
}
