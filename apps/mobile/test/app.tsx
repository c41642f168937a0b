import { afterAll, beforeAll } from "@jest/globals";
import { render, screen, userEvent, waitFor } from "@testing-library/react-native";
import { codeIn } from "@watch/test-utils/mailbox";
import type { Person } from "@watch/test-utils/people";
import { spawnTestServer } from "@watch/test-utils/server-process";
import type { TestServer } from "@watch/test-utils/test-server";
import { App } from "@/shell/App";
import { phone } from "./phone";

/** Starts the real server for this file's tests, and builds the app for it. */
export function serverForThisFile(): () => TestServer {
  let server: TestServer;
  beforeAll(async () => {
    // A real server answers when it likes, so React cannot expect each update inside act().
    Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
    server = await spawnTestServer();
    process.env.EXPO_PUBLIC_SERVER_URL = server.url;
  });
  afterAll(() => server.stop());
  return () => server;
}

/** Starts the whole app, as the person if one is given, else with whatever the phone has stored. */
export function launchApp(person?: Person): void {
  if (person) {
    const { serverUrl, id, accessToken, refreshToken } = person;
    const credentials = { serverUrl, userId: id, accessToken, refreshToken, hasProfile: true };
    phone.keychain.set("session", JSON.stringify({ credentials, toRevoke: [] }));
  }
  render(<App />);
}

type View = typeof screen.root;

function isIn(view: View | null, matches: (outer: View) => boolean): boolean {
  return view !== null && (matches(view) || isIn(view.parent, matches));
}

/** A screen without the system's bar still renders that bar's buttons. The native side hides them. */
function isHiddenBar({ type, props }: View): boolean {
  return (type as string) === "RNSScreenStackHeaderConfig" && props.hidden === true;
}

/** Waits until a touch would get through, as it does not in the first moment of a takeover. */
export async function press(name: string | RegExp, role = "button"): Promise<void> {
  const target = await waitFor(() => {
    if (screen.queryByTestId("cover")) throw new Error("The app is still opening.");
    // Not `getByRole`, which prints the whole tree each time that it finds nothing.
    const all = screen.queryAllByRole(role, { name }).filter((view) => !isIn(view, isHiddenBar));
    const found = all.at(0);
    if (!found) throw new Error(`There is no ${role} named ${String(name)}.`);
    if (all.length > 1) throw new Error(`More than one ${role} is named ${String(name)}.`);
    if (isIn(found, ({ props }) => props.pointerEvents === "none"))
      throw new Error(`${String(name)} takes no touches.`);
    return found;
  }).catch((error: Error) => {
    const words = screen
      .queryAllByText(/./)
      .map(({ children }) => children.filter((child) => typeof child === "string").join(""));
    throw new Error(`${error.message} The screen says: ${words.join(" | ")}`);
  });
  await userEvent.press(target);
}

export async function enter(label: string, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function signInByMail(server: TestServer, email: string): Promise<void> {
  await enter("E-mail address", email);
  await press("Send me a code");
  await enter("Six-digit code", codeIn(await server.mailbox.next(email)));
  await press("Sign in");
}
