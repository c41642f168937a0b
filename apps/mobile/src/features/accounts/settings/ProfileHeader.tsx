import { useMe } from "@watch/client-core/features/accounts/queries";
import { t } from "@watch/shared/i18n/translate";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { columnWidth, radius, space } from "@/theme/scales";
import { themedStyles } from "@/theme/theme";
import { Avatar } from "@/ui/Avatar";
import { Stack } from "@/ui/Stack";
import { Loaded } from "@/ui/States";
import { Text } from "@/ui/Text";

const AVATAR = 88;

export function ProfileHeader(): ReactNode {
  const styles = useStyles();
  const floats = useWindowDimensions().width > columnWidth.normal;
  return (
    <Loaded query={useMe()}>
      {({ displayName, photoUrl, email }) => (
        <View>
          <View style={[styles.banner, floats && styles.floating]} />
          <Stack centred gap="xs" padded>
            <View style={styles.ring}>
              <Avatar name={displayName ?? ""} photoUrl={photoUrl} shape="round" size={AVATAR} />
            </View>
            <Text centred variant="title">
              {displayName}
            </Text>
            <Text centred style={styles.email} tone="muted" variant="secondary">
              {email ?? t("No e-mail address")}
            </Text>
          </Stack>
        </View>
      )}
    </Loaded>
  );
}

const useStyles = themedStyles((colours) => ({
  banner: { height: 72, backgroundColor: colours.blueFill },
  floating: { marginTop: space.lg, marginHorizontal: space.xl, borderRadius: radius.card },
  ring: {
    marginTop: -AVATAR / 2 - space.xs,
    padding: space.xs,
    borderRadius: radius.round,
    backgroundColor: colours.page,
  },
  email: { maxWidth: "100%" },
}));
