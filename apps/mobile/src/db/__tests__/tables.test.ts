import { createNodeSqlite } from '../../../../../dev/node/nodeSqlite';
import { openNodeAccount } from '../../../../../dev/node/nodeAccount';
import { createDatabase } from '../database';
import { defineTable } from '../defineTable';
import { booleanColumn, column, jsonColumn, nullableGroup } from '../fields';
import { insertMissingRows, insertRows, selectRows, updateRows, upsertRows } from '../rows';
import * as tables from '../tables';

test('every column of the migrated database is mapped exactly once', async () => {
  const { db } = await openNodeAccount();
  const stored = await db.read((sql) =>
    sql.all(
      `SELECT tables.name || '.' || columns.name AS name
       FROM sqlite_schema tables, pragma_table_info(tables.name) columns
       WHERE tables.type = 'table' AND tables.name NOT GLOB 'sqlite_*'`,
    ),
  );
  const mapped = Object.values(tables).flatMap((table) =>
    table.columnNames.map((name) => `${table.name}.${name}`),
  );
  expect(mapped.sort()).toEqual(stored.map(({ name }) => name).sort());
});

describe('row operations', () => {
  const table = defineTable('items', {
    id: column('id'),
    weightKg: column('weight_kg'),
    done: booleanColumn('done'),
    tags: jsonColumn('tags'),
    range: nullableGroup({ min: column('range_min'), max: column('range_max') }),
  });
  const full = {
    id: 1,
    weightKg: 135 * 0.45359237,
    done: true,
    tags: ['"é"'],
    range: { min: 0, max: null },
  };
  const empty = { id: 2, weightKg: null, done: false, tags: null, range: null };

  async function readAfter(change) {
    const db = createDatabase(await createNodeSqlite().open('items'));
    const rows = await db.write(async (sql) => {
      await sql.script(`CREATE TABLE items (id INTEGER PRIMARY KEY, weight_kg REAL,
        done INTEGER NOT NULL DEFAULT 0, tags TEXT, range_min INTEGER, range_max INTEGER) STRICT`);
      await insertRows(sql, table, [full, empty]);
      await change(sql);
      return selectRows(sql, table, 'ORDER BY id');
    });
    await db.close();
    return rows;
  }

  test('rows are read back as they were inserted', async () => {
    expect(await readAfter(() => {})).toEqual([full, empty]);
  });

  test('an insert leaves omitted properties to their defaults', async () => {
    const rows = await readAfter((sql) => insertRows(sql, table, [{ weightKg: 5 }]));
    expect(rows[2]).toEqual({ ...empty, id: 3, weightKg: 5 });
  });

  test('an update changes only the given properties of the matching rows', async () => {
    const rows = await readAfter((sql) =>
      updateRows(sql, table, { range: null, weightKg: 1 }, 'id = ?', 1),
    );
    expect(rows).toEqual([{ ...full, range: null, weightKg: 1 }, empty]);
  });

  test('an upsert keeps omitted properties', async () => {
    const rows = await readAfter((sql) => upsertRows(sql, table, [{ id: 1, done: false }]));
    expect(rows).toEqual([{ ...full, done: false }, empty]);
  });

  test('insertMissingRows returns only the rows that it inserted', async () => {
    const added = { ...full, id: 3 };
    await readAfter(async (sql) =>
      expect(await insertMissingRows(sql, table, [empty, added])).toEqual([added]),
    );
  });
});
