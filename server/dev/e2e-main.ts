import { dropDatabase, getSiblingDatabaseUrl } from './databases';

// Runs the dev entry on an empty database of its own, so that tests never touch development data.

const databaseUrl = getSiblingDatabaseUrl(`offcuff_e2e_${process.env.PORT}`);
await dropDatabase(databaseUrl);
process.env.DATABASE_URL = databaseUrl;
// Only the screenshots use the demo account, and they ask for it.
process.env.SEED_DEMO_ACCOUNT ??= 'false';
await import('./main');
