import { expect, jest, test } from "@jest/globals";
import * as Clipboard from "expo-clipboard";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { printAsync } from "expo-print";
import * as Sharing from "expo-sharing";
import { Share } from "react-native";
import { copyText } from "./clipboard";
import { pickDocument } from "../media/pick-document";
import { printPage } from "./print";
import { shareFile } from "./share-file";
import { shareText } from "./share-text";

test("a shared file keeps its content, and its name cannot lead out of the cache", async () => {
  await shareFile({ name: "../Elm Street 2/4.csv", mimeType: "text/csv", content: "Åsa" });
  const [uri, options] = jest.mocked(Sharing.shareAsync).mock.lastCall;
  expect(decodeURI(uri)).toMatch(/cache\/\.\.-Elm Street 2-4\.csv$/);
  expect(await new File(uri).text()).toBe("Åsa");
  expect(options).toMatchObject({ mimeType: "text/csv" });
});

test("a shared file's address holds only what Android can parse", async () => {
  await shareFile({ name: "Öst [A^B] {1} `2` 50%.csv", mimeType: "text/csv", content: "" });
  expect(jest.mocked(Sharing.shareAsync).mock.lastCall[0]).toMatch(/^file:([\w/.-]|%[\dA-F]{2})+$/);
});

test("text goes to the share sheet", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await shareText("Join us");
  expect(share).toHaveBeenCalledWith({ message: "Join us" });
});

test("a refused copy is reported as not copied", async () => {
  expect(await copyText("ACDEFGHJ")).toBe(true);
  jest.mocked(Clipboard.setStringAsync).mockRejectedValue(new Error("Refused"));
  expect(await copyText("ACDEFGHJ")).toBe(false);
});

test("closing the print dialog is no failure, and a printer's fault is", async () => {
  jest.mocked(printAsync).mockRejectedValueOnce({ code: "ERR_PRINT_INCOMPLETE" });
  await printPage("<h1>Welcome</h1>");
  expect(printAsync).toHaveBeenCalledWith({ html: "<h1>Welcome</h1>", width: 595, height: 842 });
  jest.mocked(printAsync).mockRejectedValueOnce(new Error("Out of paper"));
  await expect(printPage("<h1>Welcome</h1>")).rejects.toThrow("Out of paper");
});

test("a picked document is read, and its copy deleted; cancelling gives none", async () => {
  const copy = new File(Paths.cache, "picked.csv");
  copy.write("Åsa");
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValueOnce({ assets: [{ uri: copy.uri, name: "Residents.csv", size: 4 }] })
    .mockResolvedValueOnce({ canceled: true, assets: null });

  const document = await pickDocument();
  expect(document).toMatchObject({ name: "Residents.csv", size: 4 });
  expect(Buffer.from(await document.read()).toString()).toBe("Åsa");
  expect(copy.exists).toBe(false);
  expect(await pickDocument()).toBeNull();
});
