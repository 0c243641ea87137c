import { writeFileSync } from 'node:fs';
import { readMigrationFiles } from 'drizzle-orm/migrator';

// Metro cannot import .sql files, so the app loads drizzle-kit's migrations from one JSON file.
const MIGRATION_DIRECTORY = 'src/catalog/migrations';

const statements = readMigrationFiles({
  migrationsFolder: MIGRATION_DIRECTORY,
}).map(migration =>
  migration.sql.map(statement => statement.replace(/\s+/g, ' ').trim()),
);
writeFileSync(
  `${MIGRATION_DIRECTORY}/statements.json`,
  JSON.stringify(statements),
);
