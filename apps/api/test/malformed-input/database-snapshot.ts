import type { Database } from '../../src/database/database';

/** Constraints stay immediate in every transaction that does not defer them. */
async function makeForeignKeysDeferrable(database: Database) {
  const { rows } = await database.execute<{ statement: string }>(`
    select format('alter table %s alter constraint %I deferrable', conrelid::regclass, conname) as statement
    from pg_constraint where contype = 'f'`);
  await database.execute(rows.map(({ statement }) => statement).join(';'));
}

function buildRestoreStatements(tableName: string) {
  return `
    delete from ${tableName} live where live::text not in (select saved::text from snapshot.${tableName} saved);
    insert into ${tableName} overriding system value table snapshot.${tableName} except table ${tableName};`;
}

/** Copies every table, and returns a function that restores the rows that have changed since. */
export async function createSnapshot(database: Database) {
  await makeForeignKeysDeferrable(database);
  const { rows: tables } = await database.execute<{ name: string }>(
    `select tablename as name from pg_tables where schemaname = 'public'`,
  );
  await database.execute(`
    drop schema if exists snapshot cascade;
    create schema snapshot;
    ${tables.map(({ name }) => `create table snapshot.${name} as table ${name};`).join('')}
    create procedure snapshot.restore_tables() language plpgsql as $$
      begin
        set constraints all deferred;
        ${tables.map(({ name }) => buildRestoreStatements(name)).join('')}
      end
    $$`);
  return () => database.execute('call snapshot.restore_tables()');
}
