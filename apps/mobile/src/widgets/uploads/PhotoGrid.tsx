import { usePhoto } from "@watch/client-core/features/uploads/queries";
import { t } from "@watch/shared/i18n/translate";
import ImageOff from "lucide-react-native/icons/image-off";
import { type ReactNode, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { Icon } from "@/ui/Icon";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";
import { FillingImage } from "./ServerPhoto";
import { usePhotoStyles } from "./photo-styles";

export function PhotoGrid({ urls }: { urls: string[] }): ReactNode {
  const styles = usePhotoStyles();
  if (urls.length === 0) return null;
  return (
    <View style={styles.grid}>
      {urls.map((url, index) => (
        <GridPhoto
          key={url}
          label={t("Photo {number} of {total}", { number: index + 1, total: urls.length })}
          url={url}
        />
      ))}
    </View>
  );
}

function GridPhoto({ url, label }: { url: string; label: string }): ReactNode {
  const styles = usePhotoStyles();
  const { height } = useWindowDimensions();
  const { data: uri, isError, refetch } = usePhoto(url);
  const [enlarged, setEnlarged] = useState(false);

  return (
    <View style={styles.cell}>
      <Touchable
        onPress={uri ? () => setEnlarged(true) : () => void refetch()}
        role="button"
        style={styles.frame}
      >
        {isError && <Icon glyph={ImageOff} tone="muted" />}
        {uri ? (
          <FillingImage label={label} uri={uri} />
        ) : (
          <Text centred tone="muted" variant="caption">
            {isError ? t("Photo not loaded. Try again") : t("Loading the photo…")}
          </Text>
        )}
      </Touchable>
      <Sheet onClose={() => setEnlarged(false)} open={enlarged} title={label}>
        <View style={{ height: height * 0.7 }}>
          <FillingImage fit="contain" label={label} uri={uri} />
        </View>
      </Sheet>
    </View>
  );
}
