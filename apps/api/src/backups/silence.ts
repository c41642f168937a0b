import type pg from "pg";

/** Whatever was waiting to go out when the backup was made has gone since, or is stale. */
export async function silenceRestoredWork(client: pg.ClientBase): Promise<void> {
  await client.query("truncate outbox, socket_io_attachments");
}
