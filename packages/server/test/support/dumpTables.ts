/** Returns the rows of each product table as JSON text, in table creation order. */
export async function dumpTables(db) {
  const tables = await db.selectRows(
    `SELECT relname FROM pg_class WHERE relnamespace = 'public'::regnamespace AND relkind = 'r' ORDER BY oid`
  );
  const jsonByTableName = {};
  for (const { relname } of tables) {
    const [{ json }] = await db.selectRows(
      `SELECT coalesce(json_agg(t), '[]')::text AS json FROM ${relname} t`
    );
    jsonByTableName[relname] = json;
  }
  return jsonByTableName;
}
