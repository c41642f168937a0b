import { useMe } from "@watch/client-core/features/accounts/queries";
import { showAsJoined, useWelcome } from "@watch/client-core/features/invitations/arriving";
import { useAccount, useSession } from "@watch/client-core/platform/session/hooks";
import { groupApi } from "@watch/shared/contracts/groups";
import { t } from "@watch/shared/i18n/translate";
import { type ReactNode, useState } from "react";
import { finishInvitation, usePendingInvitation } from "@/navigation/pending-invitation";
import { Link } from "@/ui/Button";
import { SubmitButton } from "@/ui/Form";
import { Screen } from "@/ui/Screen";
import { Stack } from "@/ui/Stack";
import { LoadingState } from "@/ui/States";
import { Text } from "@/ui/Text";
import { Call112 } from "@/widgets/Call112";
import { InvitedForm } from "../InvitedForm";
import { useAskToSignOut } from "../settings/use-sign-out";
import { ProfileFields, useProfileForm } from "./ProfileFields";

function WaysOut(): ReactNode {
  const session = useSession();
  const askToSignOut = useAskToSignOut();
  const hasEmail = useMe().data?.email !== null;
  return (
    <>
      <Link
        centred
        label={t("Use another account")}
        onPress={() => void (hasEmail ? session.signOut() : askToSignOut())}
        tone="muted"
      />
      <Call112 quiet />
    </>
  );
}

export function ProfileSetupScreen(): ReactNode {
  const account = useAccount();
  const form = useProfileForm();
  // Fetching the profile also ends this step if the profile was set up on another device.
  const email = useMe().data?.email;
  const link = usePendingInvitation()?.link;
  const { data: welcome, isLoading } = useWelcome(link);
  const [declined, setDeclined] = useState(false);

  async function join(code: string, displayName: string): Promise<void> {
    const { id } = await account.api(groupApi.join, { body: { code, displayName } });
    finishInvitation(id);
    showAsJoined(account, displayName);
  }

  if (link && (isLoading || welcome?.personal) && !declined) {
    return (
      <Screen centred headerless margin="form">
        {welcome ? (
          <InvitedForm onJoin={(name) => join(link.code, name)} welcome={welcome} />
        ) : (
          <LoadingState label={t("Loading")} />
        )}
        {welcome && <Link centred label={t("Not now")} onPress={() => setDeclined(true)} tone="muted" />}
        <Call112 quiet />
      </Screen>
    );
  }
  return (
    <Screen centred footer={<SubmitButton form={form} label={t("Continue")} />} headerless margin="form">
      <Stack gap="sm">
        <Text variant="title">{t("Set up your profile")}</Text>
        <Text tone="muted">
          {email
            ? t("The people in your groups see this. They never see {email}.", { email })
            : t("The people in your groups see this.")}
        </Text>
      </Stack>
      {/* Joining asks where they live. */}
      <ProfileFields asksArea={!link} form={form} />
      <WaysOut />
    </Screen>
  );
}
