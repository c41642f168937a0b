import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export type OutgoingFile = { name: string; mimeType: string; content: string | Uint8Array<ArrayBuffer> };

/** Opens the share sheet on a phone. A browser downloads the file. */
export async function shareFile({ name, mimeType, content }: OutgoingFile): Promise<void> {
  // Besides what no file name may hold, Android cannot open an address with brackets or a caret in it.
  const file = new File(Paths.cache, name.replaceAll(/[\\/:*?"<>|#%[\]^]/g, "-"));
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
