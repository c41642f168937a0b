import { splitAtLinks } from "@watch/shared/rules/links";
import type { ComponentProps, ReactNode } from "react";
import { Text as NativeText } from "react-native";
import { linkProps } from "@/device/sharing/link-props";
import { themedStyles } from "@/theme/theme";
import { Text } from "./Text";

/** What a person has written. It can be copied, and its web addresses can be tapped. */
export function LinkedText({
  children,
  ...rest
}: ComponentProps<typeof Text> & { children: string }): ReactNode {
  const styles = useStyles();
  return (
    <Text selectable {...rest}>
      {splitAtLinks(children).map(({ text, isLink }, index) =>
        isLink ? (
          <NativeText key={index} style={styles.link} {...linkProps(text)}>
            {text}
          </NativeText>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const useStyles = themedStyles((colours) => ({
  link: { color: colours.blueText, textDecorationLine: "underline" },
}));
