import { type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../db/database';

const USERS_TABLE = 'users';

type ForeignKey = {
  childTable: string;
  childColumns: string[];
  parentTable: string;
  parentColumns: string[];
};

/**
 * Returns, by table name, the condition that selects the rows of `userId`. It follows the cascading
 * foreign keys in PostgreSQL's catalog, so it finds what deleting the user would delete.
 */
export async function findUserTables(
  database: Database,
  userId: string,
): Promise<Map<string, SQL>> {
  const foreignKeys = await listCascadingForeignKeys(database);
  const conditions = new Map<string, SQL>([[USERS_TABLE, sql`id = ${userId}`]]);
  // Iterating a Map also visits the entries that are added on the way.
  for (const [tableName, condition] of conditions) {
    for (const foreignKey of foreignKeys) {
      if (foreignKey.parentTable === tableName && !conditions.has(foreignKey.childTable)) {
        conditions.set(foreignKey.childTable, matchChildRows(foreignKey, condition));
      }
    }
  }
  return conditions;
}

async function listCascadingForeignKeys(database: Database): Promise<ForeignKey[]> {
  const { rows } = await database.execute<ForeignKey>(sql`
    select
      conrelid::regclass::text as "childTable",
      array_agg(child.attname::text) as "childColumns",
      confrelid::regclass::text as "parentTable",
      array_agg(parent.attname::text) as "parentColumns"
    from pg_constraint
    cross join unnest(conkey, confkey) as pair(child_number, parent_number)
    join pg_attribute child on (child.attrelid, child.attnum) = (conrelid, child_number)
    join pg_attribute parent on (parent.attrelid, parent.attnum) = (confrelid, parent_number)
    where contype = 'f' and confdeltype = 'c'
    group by pg_constraint.oid, conrelid, confrelid
    order by "childTable"
  `);
  return rows;
}

function matchChildRows(foreignKey: ForeignKey, parentCondition: SQL): SQL {
  return sql`(${joinColumns(foreignKey.childColumns)}) in (
    select ${joinColumns(foreignKey.parentColumns)}
    from ${sql.identifier(foreignKey.parentTable)}
    where ${parentCondition}
  )`;
}

function joinColumns(columnNames: string[]): SQL {
  const identifiers = columnNames.map((columnName) => sql.identifier(columnName));
  return sql.join(identifiers, sql`, `);
}
