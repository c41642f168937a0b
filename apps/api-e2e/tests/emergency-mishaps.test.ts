import { expect, test } from "bun:test";
import { seedMembers } from "@watch/test-utils/crowd";
import { asPerson, groupOf } from "@watch/test-utils/people";
import fc from "fast-check";
import { street } from "./alert-scene";
import { serverForSuite } from "./suite";
import { alertsOf, hour, minute, networks, second, troubledPhone } from "./troubled-phone";

const server = await serverForSuite();

const span = fc.constantFrom(second, 3 * second, 20 * second, 2 * minute, 299 * second, 3 * hour);
const event = (name, value = fc.constant(null), weight = 1) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(name), value),
});
const events = fc.array(
  fc.oneof(
    event("wait", span, 5),
    event("sleep", span),
    event("network", fc.constantFrom(...networks), 3),
    event(
      "clock",
      fc.tuple(span, fc.constantFrom(1, -1, -1)).map(([ms, sign]) => ms * sign),
      2,
    ),
    // These restarts reset the uptime, so a clock that is set back by less than the time away leaves no trace.
    event(
      "restart",
      fc
        .tuple(span, fc.boolean())
        .map(([awayMs, back]) => ({ awayMs, clockSetByMs: back ? -awayMs - hour : 0 })),
      2,
    ),
    event("release"),
    event("wake", undefined, 2),
    event("update", fc.boolean(), 2),
    event("cancel"),
  ),
  { minLength: 3, maxLength: 16 },
);

test("whatever is lost, restarted or reset: at most one alert, never sent unless stored, nothing after the deadline", async () => {
  const endings = new Set();
  const { group } = await street(server);
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...networks.slice(1)), events, async (network, happenings) => {
      const anna = asPerson(server, (await seedMembers(server.runtime, group.id, 1))[0]);
      const phone = troubledPhone(anna);
      phone.network = network;
      phone.sender.send({ kind: "crime", groups: [await groupOf([anna])] });
      const { id } = phone.tries[0];
      let triesWhenCancelled;
      let cannotTalk = false;

      const act = {
        ...phone,
        network: (next) => (phone.network = next),
        clock: phone.setClockBy,
        wake: () => phone.sender.wake(),
        update(value) {
          if (triesWhenCancelled === undefined) phone.sender.update(id, { cannotTalk: (cannotTalk = value) });
        },
        cancel() {
          if (phone.progress()?.phase !== "sending") return;
          phone.sender.cancel();
          triesWhenCancelled = phone.tries.length;
        },
      };
      for (const [name, value] of happenings) {
        await act[name](value);
        await phone.settle();
        if (phone.progress()?.phase === "sent") expect(await alertsOf(anna)).toMatchObject([{ id }]);
      }
      await phone.reconnect();

      const stored = await alertsOf(anna);
      expect(phone.tries.filter((sent) => sent.id !== id || sent.leftAt >= 5 * minute)).toEqual([]);
      if (triesWhenCancelled === undefined) {
        expect(stored).toMatchObject(
          phone.progress().phase === "sent" ? [{ id, status: "active", cannotTalk }] : [],
        );
      } else {
        expect(phone.tries).toHaveLength(triesWhenCancelled);
        expect(stored).toMatchObject(stored.length === 0 ? [] : [{ id, outcome: "mistake" }]);
      }
      endings.add(`${phone.progress()?.phase ?? "cancelled"} with ${stored.length}`);
    }),
    { seed: 112, numRuns: 120 },
  );
  expect([...endings].toSorted((a, b) => a.localeCompare(b))).toEqual([
    "cancelled with 0",
    "cancelled with 1",
    "gave_up with 0",
    "sent with 1",
  ]);
}, 180_000);
