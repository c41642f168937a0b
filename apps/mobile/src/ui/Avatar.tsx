import User from "lucide-react-native/icons/user";
import { createContext, type ReactNode, useContext } from "react";
import { StyleSheet, View } from "react-native";
import { radius } from "@/theme/scales";
import { useColours } from "@/theme/theme";
import { type Glyph, Icon } from "./Icon";
import { Text } from "./Text";
import { initials } from "@watch/shared/rules/characters";

/** Renders a photo from its URL on the server. It is injected, since fetching needs a signed-in account. */
export const AvatarPhotoContext = createContext<(url: string) => ReactNode>(() => null);

type AvatarProps = {
  name: string;
  photoUrl?: string | null;
  /** Drawn in place of the initials. */
  icon?: Glyph;
  size?: number;
  shape?: "square" | "round";
  blue?: boolean;
};

/** Decoration only: put the name beside it. */
export function Avatar({ name, photoUrl, icon, size = 36, shape = "square", blue }: AvatarProps): ReactNode {
  const colours = useColours();
  const drawPhoto = useContext(AvatarPhotoContext);
  const letters = initials(name);
  const tone = blue ? "onFill" : "body";
  const box = {
    width: size,
    height: size,
    borderRadius: shape === "round" ? radius.round : radius.field,
    backgroundColor: blue ? colours.blueFill : colours.avatarFill,
  };

  return (
    <View aria-hidden style={[styles.avatar, box, Boolean(photoUrl) && styles.clipped]}>
      {icon || letters === "" ? (
        <Icon glyph={icon ?? User} size={Math.round(size * 0.55)} tone={tone} />
      ) : (
        <Text
          allowFontScaling={false}
          style={{ fontSize: Math.max(12, size * 0.38) }}
          tone={tone}
          variant="label"
        >
          {letters}
        </Text>
      )}
      {photoUrl ? drawPhoto(photoUrl) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: "center", justifyContent: "center" },
  clipped: { overflow: "hidden" },
});
