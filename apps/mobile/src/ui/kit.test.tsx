import { expect, jest, test } from "@jest/globals";
import { act, render, renderHook, screen, userEvent, waitFor } from "@testing-library/react-native";
import { ApiError, NetworkError } from "@watch/client-core/platform/http/errors";
import { useState } from "react";
import { AccessibilityInfo, BackHandler } from "react-native";
import { z } from "zod";
import { Button } from "./Button";
import { Composer } from "./Composer";
import { useConfirm } from "./confirm";
import { discardQuestion, FormTextField, SubmitButton } from "./Form";
import { continuesRun } from "./message-rules";
import { Overlay, OverlayHost } from "./Overlay";
import { Sheet } from "./Sheet";
import { TextField } from "./TextField";
import { useContractForm } from "./use-form";

const button = (name) => screen.queryByRole("button", { name });

function Draft() {
  const [text, setText] = useState("");
  return <TextField label="Note" onChangeText={setText} value={text} />;
}

function Scene({ alert = false, sheet = true, onClose = () => {} }) {
  return (
    <OverlayHost>
      <Button label="Behind" onPress={() => {}} />
      {alert && (
        <Overlay label="Alert" urgent>
          <Button label="I'm coming" onPress={() => {}} />
        </Overlay>
      )}
      <Sheet onClose={onClose} open={sheet} title="Pin a notice">
        <Draft />
      </Sheet>
    </OverlayHost>
  );
}

test("an alert covers an open sheet, whose draft is still there afterwards", async () => {
  render(<Scene />);
  await userEvent.paste(screen.getByLabelText("Note"), "Cleaning day");
  expect(button("Behind")).toBeNull();

  screen.rerender(<Scene alert />);
  expect(button("I'm coming")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Note")).toBeNull();

  screen.rerender(<Scene />);
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Cleaning day");
});

test("a sheet that opens later stays under the alert", () => {
  render(<Scene alert sheet={false} />);
  screen.rerender(<Scene alert />);
  expect(button("I'm coming")).toBeOnTheScreen();
  expect(button("Close")).toBeNull();
});

test("the back button closes a sheet and goes no further", () => {
  const listen = jest.spyOn(BackHandler, "addEventListener");
  const onClose = jest.fn();
  render(<Scene onClose={onClose} />);
  expect(listen.mock.lastCall[1]()).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});

const stillDrawn = () => screen.queryByText("Pin a notice", { includeHiddenElements: true }) !== null;

test("a closed sheet slides away, and the screen behind it can be used from the first moment", async () => {
  render(<Scene />);
  screen.rerender(<Scene sheet={false} />);
  expect(stillDrawn()).toBe(true);
  expect(button("Close")).toBeNull();
  expect(button("Behind")).toBeOnTheScreen();
  await waitFor(() => expect(stillDrawn()).toBe(false));
});

test("with reduced motion a closed sheet is gone at once", async () => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValueOnce(true);
  render(<Scene sheet={false} />);
  await act(async () => {});
  screen.rerender(<Scene />);
  screen.rerender(<Scene sheet={false} />);
  expect(stillDrawn()).toBe(false);
});

test("the back button answers a question with no, and leaves the sheet under it open", async () => {
  const listen = jest.spyOn(BackHandler, "addEventListener");
  const { result } = renderHook(useConfirm, {
    wrapper: ({ children }) => (
      <OverlayHost>
        <Sheet onClose={() => {}} title="Pin a notice" />
        {children}
      </OverlayHost>
    ),
  });
  let answer;
  act(() => void (answer = result.current(discardQuestion())));
  expect(button("Close")).toBeNull();
  act(() => void listen.mock.lastCall[1]());
  expect(await answer).toBe(false);
  expect(button("Close")).toBeOnTheScreen();
});

function NameForm({ onSubmit }) {
  const form = useContractForm({
    schema: z.object({ name: z.string() }),
    defaults: { name: "Elm" },
    onSubmit,
  });
  return (
    <>
      <FormTextField form={form} label="Name" name="name" />
      <SubmitButton form={form} label="Save" />
    </>
  );
}

test("the server's complaint about a field lands on that field, and any other failure by the button", async () => {
  const refusal = new ApiError(422, {
    code: "invalid",
    message: "Check the form.",
    fields: { name: "Too plain." },
  });
  render(
    <NameForm
      onSubmit={jest.fn().mockRejectedValueOnce(refusal).mockRejectedValueOnce(new NetworkError())}
    />,
  );

  await userEvent.press(button("Save"));
  expect(await screen.findByHintText("Too plain.")).toHaveDisplayValue("Elm");

  await userEvent.press(button("Save"));
  expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
});

test("a form that is pressed twice saves once", async () => {
  let finish;
  const onSubmit = jest.fn(() => new Promise((resolve) => (finish = resolve)));
  render(<NameForm onSubmit={onSubmit} />);
  await userEvent.press(button("Save"));
  await userEvent.press(button("Save"));
  await act(async () => finish());
  expect(onSubmit).toHaveBeenCalledTimes(1);
});

test("a message that could not be sent comes back into the composer", async () => {
  render(<Composer label="Message" maxLength={20} onSend={() => Promise.reject(new NetworkError())} />);
  await userEvent.paste(screen.getByLabelText("Message"), "On my way");
  await userEvent.press(button("Send"));
  await screen.findByText(/No connection/);
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("On my way");
});

test("two former members are never shown as one person", () => {
  const createdAt = "2027-03-01T12:00:00Z";
  expect(continuesRun({ authorId: "a", createdAt }, { authorId: "a", createdAt })).toBe(true);
  expect(continuesRun({ authorId: null, createdAt }, { authorId: null, createdAt })).toBe(false);
});
