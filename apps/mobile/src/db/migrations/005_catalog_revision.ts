import type { Sql } from '../database';

/** Adds catalog revisions, where 0 is older than any bundle, and moves stories out of `themes.data`. */
export async function addCatalogRevision(sql: Sql): Promise<void> {
  await sql.script(`
    ALTER TABLE catalog_version ADD COLUMN exercises_revision INTEGER NOT NULL DEFAULT 0;
    ALTER TABLE catalog_version ADD COLUMN themes_revision INTEGER NOT NULL DEFAULT 0;
    -- Keep this column last: SQLite then reads none of its pages to reach the others.
    ALTER TABLE themes ADD COLUMN story TEXT NOT NULL DEFAULT '{}';
    CREATE INDEX exercises_in_order ON exercises (custom, position);
    CREATE INDEX themes_in_order ON themes (position);
  `);
  for (const row of await sql.all<{ id: string; data: string }>('SELECT id, data FROM themes')) {
    const theme: { chapters: { text: string }[] } = JSON.parse(row.data);
    const outlines = theme.chapters.map(({ text, ...outline }) => outline);
    const chapters = theme.chapters.map((chapter) => ({
      ...chapter,
      script: chapter.text.split('\n\n').map((paragraph) => ({ text: paragraph })),
    }));
    await sql.run(
      'UPDATE themes SET data = ?, story = ? WHERE id = ?',
      JSON.stringify({ ...theme, chapters: outlines }),
      JSON.stringify({ chapters }),
      row.id,
    );
  }
}
