import { expect, test } from "bun:test";
import { knownAlert } from "@watch/client-core/features/alerts/store";
import { takeoverOf } from "@watch/client-core/features/alerts/takeover";
import { inProcessRealtime } from "@watch/client-core/platform/live/in-process";
import { startSession } from "@watch/client-core/start";
import { eventually } from "@watch/test-utils/eventually";
import { fakeDevice } from "@watch/test-utils/fake-device";
import { ok } from "@watch/test-utils/http";
import { listen } from "@watch/test-utils/sockets";
import { fire, street } from "./alert-scene";
import { serverForSuite } from "./suite";

const server = await serverForSuite();

test("events that come twice and out of order leave one alert, in its latest state", async () => {
  const { anna, bo, group } = await street(server);
  const live = inProcessRealtime();
  const session = startSession({ ...fakeDevice(bo), openRealtime: () => live }, server.url);
  try {
    const account = await eventually(() => session.state.getState().account ?? false);
    await eventually(() => live.status.getState() === "connected" && account.queryClient.isFetching() === 0);

    const recorder = await listen(bo);
    const { id } = await fire(anna, [group]);
    await ok(anna.patch(`/alerts/${id}`, { kind: "injury" }));
    const [raised, corrected] = [await recorder.waitFor("alert:new"), await recorder.waitFor("alert:update")];
    live.emit("alert:new", raised);
    live.emit("alert:update", corrected);
    live.emit("alert:new", raised);

    expect(knownAlert(account, id).view.kind).toBe("injury");
    const stack = () => takeoverOf(account).state.getState().stack;
    await eventually(() => stack().length > 0);
    expect(stack().map((alert) => alert.id)).toEqual([id]);
  } finally {
    session.stop();
  }
});
