import { usePhoto } from "@watch/client-core/features/uploads/queries";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

type FillingImageProps = { uri: string | undefined; label?: string; fit?: "cover" | "contain" };

/** Fills its parent. Without a label it is decoration. */
export function FillingImage({ uri, label = "", fit = "cover" }: FillingImageProps): ReactNode {
  if (!uri) return null;
  return (
    <Image
      accessibilityLabel={label}
      // A copy on disk would outlast signing out.
      cachePolicy="memory"
      contentFit={fit}
      source={{ uri }}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Fills its parent with a photo from the server, and shows nothing until that has come. */
function ServerPhoto({ url }: { url: string }): ReactNode {
  return <FillingImage uri={usePhoto(url).data} />;
}

export function drawServerPhoto(url: string): ReactNode {
  return <ServerPhoto url={url} />;
}
