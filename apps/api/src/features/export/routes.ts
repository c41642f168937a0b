import { Readable } from "node:stream";
import { accountApi } from "@watch/shared/contracts/accounts";
import { type Route, route } from "#platform/http/route";
import { consumeRateLimit } from "#platform/rate-limit/rate-limit";
import { inTransaction } from "#platform/transaction";
import { writeExport } from "./writing";

export const exportRoutes: Route[] = [
  route(accountApi.export, async ({ runtime, userId }) => {
    await inTransaction(runtime, (tx) => consumeRateLimit(tx, "exportsPerPerson", userId));
    const bytes = Readable.from(writeExport(runtime, userId), { objectMode: false });
    return new Response(Readable.toWeb(bytes) as unknown as ReadableStream, {
      headers: {
        "content-type": "application/json; charset=utf-8",
        "content-disposition": 'attachment; filename="my-data.json"',
      },
    });
  }),
];
