import { useMe } from "@watch/client-core/features/accounts/queries";
import { useSession } from "@watch/client-core/platform/session/hooks";
import type { ReactNode } from "react";
import { Link } from "@/ui/Button";
import { SubmitButton } from "@/ui/Form";
import { Screen } from "@/ui/Screen";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { Call112 } from "@/widgets/Call112";
import { ProfileFields, useProfileForm } from "./ProfileFields";

export function ProfileSetupScreen(): ReactNode {
  const session = useSession();
  const form = useProfileForm();
  // Fetching the profile also ends this step if the profile was set up on another device.
  const me = useMe().data;

  return (
    <Screen centred footer={<SubmitButton form={form} label="Continue" />} headerless margin="form">
      <Stack gap="sm">
        <Text variant="title">Set up your profile</Text>
        <Text tone="muted">
          The people in your groups see this. They never see {me?.email ?? "your e-mail address"}.
        </Text>
      </Stack>
      <ProfileFields form={form} />
      <Link label="Use another account" onPress={() => void session.signOut()} tone="muted" />
      <Call112 quiet />
    </Screen>
  );
}
