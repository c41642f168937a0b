import { beforeEach, describe, expect, jest, test } from "@jest/globals";
import { renderHook, waitFor } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";
import { usePhotoPicking } from "@/widgets/uploads/use-photo-picking";
import { pickPhotos } from "./photo-picker";
import { photoStore } from "../storage/photo-store";

// A photo's name is its upright size, and a saved one's address tells what was done to it.
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
  ImageManipulator: {
    manipulate(uri) {
      let [width, height] = uri.split("/").at(-1).split("x").map(Number);
      const context = {
        release() {},
        resize(size) {
          const scale = size.width ? size.width / width : size.height / height;
          [width, height] = [width * scale, height * scale];
          return context;
        },
        async renderAsync() {
          if (!width) throw new Error("Could not load the image.");
          const saveAsync = async ({ format, compress }) => ({
            uri: `${width}x${height} ${format} ${compress}`,
          });
          return { width, height, saveAsync, release() {} };
        },
      };
      return context;
    },
  },
}));

function pickersCopy(name) {
  const copy = new File(Paths.cache, name);
  copy.write("pixels and a position");
  return copy;
}

function choose(...names) {
  const assets = names.map(pickersCopy);
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ assets });
  return assets;
}

describe("picking photos", () => {
  beforeEach(() => void jest.clearAllMocks());

  test("shrinks the long edge at quality 0.7, and never enlarges", async () => {
    choose("3000x4000", "4000x3000", "800x600");
    expect(await pickPhotos("library", 4, 1600)).toEqual({
      uris: ["1200x1600 jpeg 0.7", "1600x1200 jpeg 0.7", "800x600 jpeg 0.7"],
    });
  });

  test("leaves a PNG a PNG, so that the server can put it on white", async () => {
    Object.assign(choose("800x600")[0], { mimeType: "image/png" });
    expect(await pickPhotos("library", 4, 1600)).toEqual({ uris: ["800x600 png 0.7"] });
  });

  test("keeps the others when one cannot be read, and says so", async () => {
    choose("damaged", "800x600");
    expect(await pickPhotos("library", 4, 1600)).toEqual({
      uris: ["800x600 jpeg 0.7"],
      problem: expect.stringContaining("could not be read"),
    });
  });

  test("takes no more than there is room for, and says so", async () => {
    choose("10x10", "20x20");
    expect(await pickPhotos("library", 1, 1600)).toEqual({
      uris: ["10x10 jpeg 0.7"],
      problem: expect.stringContaining("only 1 of the 2"),
    });
  });

  test("leaves no original, with its position, in the cache", async () => {
    const originals = choose("800x600", "damaged", "20x20");
    await pickPhotos("library", 2, 1600);
    expect(originals.map(({ exists }) => exists)).toEqual([false, false, false]);
  });

  test("gives a report, and never a profile, the photo that was taken as Android ended the app", async () => {
    jest
      .mocked(ImagePicker.getPendingResultAsync)
      .mockResolvedValueOnce({ assets: [pickersCopy("4000x3000")] });
    const [forProfile, forReport] = [jest.fn(), jest.fn()];
    renderHook(() => usePhotoPicking(1, 400, forProfile));
    renderHook(() => usePhotoPicking(4, 1600, forReport));
    await waitFor(() => expect(forReport.mock.calls).toMatchObject([[[{ uri: "1600x1200 jpeg 0.7" }]]]));
    expect(forProfile).not.toHaveBeenCalled();
  });

  test("treats cancelling as no fault", async () => {
    jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await pickPhotos("library", 4, 1600)).toEqual({ uris: [] });
  });

  test("does not open a camera that is not allowed, and says where to allow it", async () => {
    jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({ granted: false });
    expect((await pickPhotos("camera", 4, 1600)).problem).toContain("settings");
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });
});

test("a kept photo outlasts the cache, and is gone once removed", async () => {
  const picked = new File(Paths.cache, "picked.jpg");
  picked.write("pixels");
  await photoStore.keep("anna.1.jpg", picked.uri);
  await photoStore.keep("anna.1.jpg", picked.uri);
  picked.delete();

  const part = await photoStore.formPart("anna.1.jpg");
  expect(part).toEqual({
    uri: expect.stringContaining(Paths.document.uri),
    name: "anna.1.jpg",
    type: "image/jpeg",
  });
  expect(await new File(part.uri).text()).toBe("pixels");
  expect(await photoStore.names()).toEqual(["anna.1.jpg"]);

  await photoStore.remove("anna.1.jpg");
  await photoStore.remove("anna.1.jpg");
  expect([await photoStore.uriOf("anna.1.jpg"), await photoStore.names()]).toEqual([null, []]);
});
