import { migrateDatabase } from '../db/migrate';
import { runDatabaseCommand } from './run-command';

await runDatabaseCommand(async (database) => {
  await migrateDatabase(database);
  console.log('Migrations applied.');
});
