import { afterEach, expect, test } from "bun:test";
import { knownAlert } from "@watch/client-core/features/alerts/store";
import { takeoverOf } from "@watch/client-core/features/alerts/takeover";
import { pagesQuery } from "@watch/client-core/platform/query/pages";
import { startSession } from "@watch/client-core/start";
import { alertApi } from "@watch/shared/contracts/alerts";
import { feedApi } from "@watch/shared/contracts/feed";
import { groupApi } from "@watch/shared/contracts/groups";
import { invitationApi } from "@watch/shared/contracts/invitations";
import { mapApi } from "@watch/shared/contracts/map";
import { alertHeadline, endingHeadline, isAllClear } from "@watch/shared/rules/alert-words";
import { eventually } from "@watch/test-utils/eventually";
import { fakeDevice } from "@watch/test-utils/fake-device";
import { ok } from "@watch/test-utils/http";
import { reportBy } from "@watch/test-utils/reports";
import { listen } from "@watch/test-utils/sockets";
import { fire, street } from "./alert-scene";
import { newerServer } from "./newer-server";
import { serverForSuite } from "./suite";

const server = await serverForSuite();
const stops = [];
afterEach(() => stops.splice(0).forEach((stop) => stop()));

async function olderApp(person, change) {
  const newer = await newerServer(server.url, change);
  const device = fakeDevice({ ...person, serverUrl: newer.url });
  const session = startSession(device, newer.url);
  stops.push(session.stop, newer.stop);
  const account = await eventually(() => session.state.getState().account ?? false);
  await eventually(
    () => account.live.status.getState() === "connected" && account.queryClient.isFetching() === 0,
  );
  return { account, newer, session, device };
}

const asFlood = (item) => (item.kind === "fire" ? { ...item, kind: "flood" } : item);

test("a list skips unknown types and values, and reads on past a page of nothing else", async () => {
  const { anna, bo, group } = await street(server);
  const known = await reportBy(anna, [group]);
  for (const category of ["theft", "vandalism", "theft", "vandalism"])
    await reportBy(anna, [group], { category });
  const { account } = await olderApp(bo, (item) => {
    if (item.category === "theft") return { id: item.id, type: "poll" };
    return item.category === "vandalism" ? { ...item, category: "lost_pet" } : item;
  });

  const firstPage = await account.api(feedApi.home, { query: { limit: 2 } });
  expect(firstPage).toEqual({ items: [], nextCursor: expect.any(String) });
  const feed = await account.queryClient.fetchInfiniteQuery(
    pagesQuery(account, feedApi.home, { query: { limit: 2 } }),
  );
  expect(feed.pages.map(({ items }) => items.map(({ id }) => id))).toEqual([[known.id]]);
  expect((await account.api(mapApi.pins, {})).items.map(({ id }) => id)).toEqual([known.id]);
});

test("an item that is broken, not new, fails its list instead of emptying it", async () => {
  const { bo } = await street(server);
  const { account } = await olderApp(bo, (item) => ({ ...item, memberCount: undefined }));
  await expect(account.api(groupApi.list, {})).rejects.toThrow("Update or reload the app");
});

test("a group of an unknown type stays, and so do its counts beside an unknown one", async () => {
  const { anna, group } = await street(server);
  const { account } = await olderApp(anna, (item) => {
    if ("revoked" in item) return { ...item, bounced: 1 };
    return item.id === group.id ? { ...item, type: "allotment" } : item;
  });
  expect((await account.api(groupApi.list, {})).items).toMatchObject([{ id: group.id, type: "other" }]);
  expect(await account.api(invitationApi.counts, { params: { id: group.id } })).toMatchObject({ sent: 0 });
});

test("an alert of an unknown kind takes over the screen, is listed, and outlasts a restart", async () => {
  const { anna, bo, group } = await street(server);
  const { account, newer, session, device } = await olderApp(bo, asFlood);
  const recorder = await listen(bo);
  const { id } = await fire(anna, [group], { lat: 59.3, lng: 18.1 });
  newer.emit("alert:new", await recorder.waitFor("alert:new"));

  const shown = await eventually(() => takeoverOf(account).state.getState().stack[0] ?? false);
  expect(alertHeadline(shown)).toBe("Emergency: Anna needs help");
  for (const list of [alertApi.list, feedApi.home, mapApi.pins]) {
    expect((await account.api(list, {})).items).toMatchObject([{ id, kind: "unknown" }]);
  }

  session.stop();
  newer.stop();
  const offline = startSession(device, newer.url);
  stops.push(offline.stop);
  await offline.restored;
  await eventually(() => knownAlert(offline.state.getState().account, id)?.view.kind === "unknown");
});

test("an unknown outcome ends an alert without an all-clear", async () => {
  const { anna, bo, group } = await street(server);
  const { id } = await fire(anna, [group]);
  await ok(anna.post(`/alerts/${id}/resolve`, { outcome: "safe" }));
  const { account } = await olderApp(bo, (item) =>
    item.outcome ? { ...item, outcome: "in_hospital" } : item,
  );

  const [ended] = (await account.api(alertApi.list, {})).items;
  expect(isAllClear(ended)).toBe(false);
  expect(endingHeadline(ended)).toBe("Ended, nobody confirmed that Anna is safe");
});

test("the app skips an event that it cannot read, and gets the next without its new fields", async () => {
  const { anna, bo, group } = await street(server);
  const report = await reportBy(anna, [group]);
  const { account, newer } = await olderApp(bo, (item) => item);
  const received = [];
  account.live.on("report:new", (payload) => received.push(payload));

  newer.emit("report:new", { ...report, category: "lost_pet" });
  newer.emit("report:new", { ...report, reward: 100 });
  await eventually(() => received.length > 0);
  expect(received).toEqual([report]);
});

test("the server sends only the fields that an event's contract names, and no unknown value", async () => {
  const { anna, bo, group } = await street(server);
  const report = await reportBy(anna, [group]);
  const recorder = await listen(bo);
  const send = (payload) => server.runtime.broadcaster.send([bo.id], "report:new", payload);

  expect(() => send({ ...report, category: "lost_pet" })).toThrow("Choose a category.");
  send({ ...report, email: anna.email });
  expect(await recorder.waitFor("report:new")).toEqual(report);
});
