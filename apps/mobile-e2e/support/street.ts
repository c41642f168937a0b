import { ok } from "@watch/test-utils/http";
import { groupOf, type Person, signUp } from "@watch/test-utils/people";
import type { TestServer } from "@watch/test-utils/test-server";

/** Three neighbours in one group. Cleo is its coordinator, and Anna has saved her address. */
export async function street(server: TestServer) {
  const [anna, bo, cleo] = await Promise.all([
    signUp(server, "Anna Berg"),
    signUp(server, "Bo Ek"),
    signUp(server, "Cleo Lind"),
  ]);
  const group = await groupOf([cleo, anna, bo]);
  await ok(anna.patch("/me", { home: { street: "Birch Lane 4", stair: "B", floor: "7", flat: "1702" } }));
  const raise = (sender: Person, kind: string, fields = {}) =>
    ok(sender.post("/alerts", { kind, groupIds: [group.id], ...fields }));
  return { anna, bo, cleo, group, raise };
}
