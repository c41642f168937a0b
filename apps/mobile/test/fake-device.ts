// Stands in for the native side of each device library. The app's own modules are never faked.
import { Agent } from "node:http";
import { performance as nodePerformance } from "node:perf_hooks";
import { beforeEach, jest } from "@jest/globals";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { configure } from "@testing-library/react-native";
import axios from "axios";
import { AppState } from "react-native";
import { phone as mockPhone, resetPhone } from "./phone";

// On a first run, a module may have to be compiled in the middle of a wait.
configure({ asyncUtilTimeout: 45_000 });

// The preset's stand-in records every call, and React makes millions. It also takes a stack trace for each element.
performance.now = () => nodePerformance.now();
Error.stackTraceLimit = 20;

// The server may close a kept connection while this thread is busy, and the next request would then fail.
axios.defaults.httpAgent = new Agent({ keepAlive: false });
const sendOverHttp = axios.getAdapter("http");
axios.defaults.adapter = (request) =>
  mockPhone.hasSignal ? sendOverHttp(request) : Promise.reject(new Error("Network Error"));

AppState.addEventListener = (_type, listener) => {
  mockPhone.appStateListeners.add(listener);
  return { remove: () => void mockPhone.appStateListeners.delete(listener) };
};

beforeEach(async () => {
  resetPhone();
  await AsyncStorage.clear();
});

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker", () => ({}));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker", () => ({}));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker", () => ({}));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker", () => ({}));
// The app's gestures run without it, and it is a quarter of all that there is to compile.
jest.mock("react-native-reanimated", () => ({}));
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-webview", () => {
  const { createElement, useImperativeHandle } = require("react");
  return {
    WebView({ ref, ...props }: { ref: unknown }) {
      useImperativeHandle(ref, () => ({ postMessage: (text: string) => mockPhone.toWebView.push(text) }));
      return createElement(require("react-native").View, props);
    },
  };
});
// Metro builds the page, and only a real WebView could run it.
jest.mock("@watch/map-page/for-phones", () => ({ mapPageHtml: "", bundledStreetsAsset: null }), {
  virtual: true,
});

jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const sized = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual<object>("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: sized(844),
    measureFirstChildLayout: sized(844),
    measureItemLayout: sized(60),
  };
});

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-print", () => ({ printAsync: jest.fn(async () => {}) }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock("expo-image-picker", () => ({
  getPendingResultAsync: jest.fn(async () => null),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));

jest.mock("expo-localization", () => ({
  getLocales: () => mockPhone.locales.map((languageTag) => ({ languageTag })),
  getCalendars: () => [{ firstWeekday: 2 }],
}));

jest.mock("expo-haptics", () => ({
  ...jest.requireActual<object>("expo-haptics"),
  impactAsync: async () => void (mockPhone.hapticPulses += 1),
}));

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: async (tag: string) => void mockPhone.awake.add(tag),
  deactivateKeepAwake: async (tag: string) => void mockPhone.awake.delete(tag),
}));

jest.mock("expo-secure-store", () => {
  function unlocked(key: string) {
    if (!/^[\w.-]+$/.test(key)) throw new Error("Invalid key provided to SecureStore.");
    if (mockPhone.keychainFailures === 0) return mockPhone.keychain;
    mockPhone.keychainFailures -= 1;
    throw new Error("User interaction is not allowed.");
  }
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "after first unlock",
    getItemAsync: async (key: string) => unlocked(key).get(key) ?? null,
    setItemAsync: jest.fn(async (key: string, value: string) => void unlocked(key).set(key, value)),
    deleteItemAsync: async (key: string) => void unlocked(key).delete(key),
  };
});

jest.mock("expo-linking", () => ({
  canOpenURL: async () => false,
  async openURL(url: string) {
    if (mockPhone.opening === "throws") throw new Error("No app can open this.");
    if (mockPhone.opening === "hangs") await new Promise(() => {});
    mockPhone.opened.push(url);
  },
  getLinkingURL: () => mockPhone.launchLink,
  clearInitialURL: () => void (mockPhone.launchLink = null),
  addEventListener(_type: "url", listener: (event: { url: string }) => void) {
    mockPhone.linkListeners.add(listener);
    return { remove: () => mockPhone.linkListeners.delete(listener) };
  },
}));

jest.mock("expo-location", () => {
  function mustBeAllowed() {
    if (mockPhone.locationPermission !== "granted")
      throw new Error("Not authorised to use location services.");
  }
  return {
    ...jest.requireActual<object>("expo-location"),
    getForegroundPermissionsAsync: async () => ({
      status: mockPhone.locationPermission,
      canAskAgain: mockPhone.locationPermission !== "denied" || mockPhone.asksForLocationAgain,
    }),
    hasServicesEnabledAsync: async () => mockPhone.locationSwitchedOn,
    async requestForegroundPermissionsAsync() {
      if (mockPhone.locationPermission === "undetermined")
        mockPhone.locationPermission = mockPhone.locationAnswer;
      return { status: mockPhone.locationPermission };
    },
    async getLastKnownPositionAsync() {
      mustBeAllowed();
      return mockPhone.position;
    },
    watchPositionAsync: jest.fn(async (_options: object, watcher: () => void) => {
      mustBeAllowed();
      mockPhone.positionWatchers.add(watcher);
      return { remove: () => mockPhone.positionWatchers.delete(watcher) };
    }),
  };
});

jest.mock("expo-audio", () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer() {
    const player = {
      play: () => void mockPhone.playing.add(player),
      pause: () => void mockPhone.playing.delete(player),
      release() {},
      addListener: (_event: string, reportStatus: () => void) => void Object.assign(player, { reportStatus }),
    };
    return player;
  },
}));

jest.mock("expo-notifications", () => {
  const permission = async () => ({
    status: mockPhone.notificationPermission,
    granted: mockPhone.notificationPermission === "granted",
    canAskAgain: mockPhone.notificationPermission !== "denied",
  });
  return {
    ...jest.requireActual<object>("expo-notifications/build/NotificationChannelManager.types"),
    PermissionStatus: require("expo").PermissionStatus,
    setNotificationHandler() {},
    getPermissionsAsync: permission,
    requestPermissionsAsync() {
      if (mockPhone.notificationPermission === "undetermined") mockPhone.notificationPermission = "granted";
      return permission();
    },
    setNotificationChannelAsync: async (id: string, channel: never) =>
      void mockPhone.channels.set(id, channel),
    getNotificationChannelAsync: async (id: string) => mockPhone.channels.get(id) ?? null,
    scheduleNotificationAsync: async (request: { identifier: string }) =>
      void mockPhone.tray.set(request.identifier, request as never),
    dismissNotificationAsync: async (id: string) => void mockPhone.tray.delete(id),
    dismissAllNotificationsAsync: async () => mockPhone.tray.clear(),
    getLastNotificationResponse: () => mockPhone.lastTap,
    clearLastNotificationResponse: () => void (mockPhone.lastTap = null),
    addNotificationResponseReceivedListener(listener: () => void) {
      mockPhone.tapListeners.add(listener);
      return { remove: () => mockPhone.tapListeners.delete(listener) };
    },
  };
});
