import { readdirSync } from 'node:fs';

const TABLES_URL = new URL('tables/', import.meta.url);

/**
 * Every export of every file in `tables/`, by command name. A case has `buildParams(fixture)`, which returns or
 * resolves to valid params, and `refusedRoles`, which maps a role to its expected error code.
 */
export async function loadCommandCases() {
  const tables = await Promise.all(readdirSync(TABLES_URL).map((file) => import(new URL(file, TABLES_URL))));
  return new Map(tables.flatMap(Object.entries));
}
