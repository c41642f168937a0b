import { Column, type DriverValueDecoder, is, SQL } from "drizzle-orm";
import type { SelectedFieldsOrdered } from "drizzle-orm/pg-core";

/** What a prepared query holds, though Drizzle's types do not say so. */
interface Decoding {
  fields?: SelectedFieldsOrdered;
  customResultMapper?: (rows: unknown[][]) => object[];
}

type Decoder = DriverValueDecoder<unknown, unknown>;

function decoderOf(field: SelectedFieldsOrdered[number]["field"]): Decoder {
  if (is(field, Column)) return field;
  return ((is(field, SQL) ? field : (field as SQL.Aliased).sql) as SQL & { decoder: Decoder }).decoder;
}

/**
 * Drizzle works out how to decode each value of each row anew, which took a sixth of the time for a page.
 * For rows with no nested objects, this does so once.
 */
export function decodeRowsDirectly<Statement extends object>(statement: Statement): Statement {
  const { fields }: Decoding = statement;
  if (!fields?.every(({ path }) => path.length === 1)) return statement;
  const columns = fields.map(({ path, field }, index) => {
    const decoder = decoderOf(field);
    return { key: path.join(), index, decode: decoder.mapFromDriverValue.bind(decoder) };
  });
  const blankRow = Object.fromEntries<unknown>(columns.map(({ key }) => [key, null]));
  const decodeRow = (values: unknown[]): object => {
    const row = { ...blankRow };
    for (const { key, index, decode } of columns)
      if (values[index] !== null) row[key] = decode(values[index]);
    return row;
  };
  return Object.assign(statement, { customResultMapper: (rows) => rows.map(decodeRow) } satisfies Decoding);
}
