import { afterEach, describe, expect, jest, test } from "@jest/globals";
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { Platform, ScrollView, Text } from "react-native";
import { phone } from "../../../test/phone";
import { DateTimeInput } from "./DateTimeInput";
import { KeyboardFrame, KeyboardRoot, KeyboardScroll } from "./keyboard";
import { MapFrame } from "./MapFrame";

afterEach(() => void jest.useRealTimers());

test("a time chosen in the system's picker reaches the form", () => {
  const onChange = jest.fn();
  const [value, chosen] = [new Date(2027, 9, 30, 18), new Date(2027, 9, 30, 19, 30)];
  render(<DateTimeInput label="Starts" mode="datetime" onChange={onChange} scheme="light" value={value} />);

  if (Platform.OS === "ios") {
    fireEvent(screen.getByLabelText("Starts"), "change", { nativeEvent: { timestamp: chosen.getTime() } });
  } else {
    jest
      .spyOn(DateTimePickerAndroid, "open")
      .mockImplementation((picker) => picker.onValueChange({}, chosen));
    fireEvent.press(screen.getByRole("button", { name: "Starts, time: 18:00" }));
  }
  expect(onChange).toHaveBeenCalledWith(chosen);
});

describe("the map's WebView", () => {
  const webView = () => screen.getByLabelText("Map");
  const endProcess = () =>
    fireEvent(webView(), Platform.OS === "ios" ? "contentProcessDidTerminate" : "renderProcessGone");

  function showMap() {
    const props = { ref: createRef(), onMessage: jest.fn(), onFailure: jest.fn() };
    render(<MapFrame label="Map" {...props} />);
    return props;
  }

  test("carries text both ways, and goes to no other page", () => {
    const { ref, onMessage } = showMap();
    ref.current.post("scene");
    fireEvent(webView(), "message", { nativeEvent: { data: "ready" } });
    expect([phone.toWebView, onMessage.mock.calls]).toEqual([["scene"], [["ready"]]]);

    const mayLoad = (url) => webView().props.onShouldStartLoadWithRequest({ url });
    expect(["about:blank", "https://watch.invalid", "tel:112"].map(mayLoad)).toEqual([true, false, false]);
  });

  test("is made anew when the system ends its process, but not again and again", () => {
    jest.useFakeTimers();
    const { onFailure } = showMap();
    const first = webView();
    endProcess();
    expect(webView() === first).toBe(false);
    jest.advanceTimersByTime(60_000);
    endProcess();
    expect(onFailure).not.toHaveBeenCalled();
    endProcess();
    expect(onFailure).toHaveBeenCalledTimes(1);
  });
});

describe("with the keyboard up", () => {
  test("a field is kept clear of the footer too, however tall that grows", () => {
    render(<KeyboardScroll bottomInset={34} footer={<Text>Save</Text>} />, { wrapper: KeyboardRoot });
    fireEvent(screen.getByText("Save"), "layout", { nativeEvent: { layout: { height: 200 } } });
    expect(screen.UNSAFE_getByType(ScrollView).props.bottomOffset).toBeGreaterThan(200);
  });

  test("the room for the home bar is not kept a second time", () => {
    render(<KeyboardFrame bottomInset={34} />);
    expect(screen.root.props).toMatchObject({ automaticOffset: true, keyboardVerticalOffset: -34 });
  });
});
