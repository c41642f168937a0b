import { readFile } from "node:fs/promises";
import { gunzipSync } from "node:zlib";
import pg from "pg";
import { dropEverything, migrateUpTo } from "#platform/db/migrate";
import { listTables } from "./dump-tables";
import { batchFile, type Manifest, type Progress } from "./manifest";

/** The keys and indexes, with how to drop and add each. Foreign keys depend on the others, so they come last. */
const KEYS_AND_INDEXES = `
  select contype = 'f' as is_foreign, format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
    format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
  from pg_constraint where contype in ('f', 'p', 'u') and connamespace = 'public'::regnamespace
  union all
  select false, format('drop index %I', indexname), indexdef
  from pg_indexes where schemaname = 'public'
    and not exists (select from pg_constraint where conindid = format('public.%I', indexname)::regclass)
  order by is_foreign`;

const STORED_COLUMNS = `
  select string_agg(quote_ident(attname), ', ') as list from pg_attribute
  where attrelid = $1::regclass and attnum > 0 and not attisdropped and attgenerated = ''`;

async function insertStatement(client: pg.ClientBase, name: string): Promise<string> {
  const table = `public.${pg.escapeIdentifier(name)}`;
  const columns = (await client.query<{ list: string }>(STORED_COLUMNS, [table])).rows[0]?.list;
  return `insert into ${table} (${columns}) overriding system value
    select ${columns} from json_populate_recordset(null::${table}, $1)`;
}

/** Replaces all that the database holds with an unpacked backup, in the caller's transaction. */
export async function loadTables(
  client: pg.ClientBase,
  manifest: Manifest,
  folder: string,
  progress: Progress,
): Promise<void> {
  await dropEverything(client);
  await migrateUpTo(client, manifest.format);
  const ours = await listTables(client);
  // Without them, tables load in any order and several times faster. Adding them back checks every row.
  const { rows: keys } = await client.query<{ drop: string; add: string }>(KEYS_AND_INDEXES);
  for (const { drop } of keys.toReversed()) await client.query(drop);

  for (const { name, batches } of manifest.tables) {
    progress(ours.includes(name) ? `Restoring ${name}` : `Leaving out ${name}, which is not ours`);
    if (!ours.includes(name)) continue;
    const insert = await insertStatement(client, name);
    for (let batch = 0; batch < batches; batch++) {
      await client.query(insert, [gunzipSync(await readFile(batchFile(folder, name, batch))).toString()]);
    }
  }

  progress("Building indexes");
  for (const { add } of keys) await client.query(add);
  for (const { name, value } of manifest.sequences) {
    await client.query("select setval(to_regclass(quote_ident($1)), $2)", [name, value]);
  }
  await migrateUpTo(client, Infinity);
  await client.query("analyze");
}
