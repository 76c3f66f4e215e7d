import { openDatabase } from '../../src/db/database.ts';
import { updateCatalog } from '../../src/services/areas/catalog.ts';
import { importCity } from '../../src/services/cities/importCity.ts';

/** Imports as the command does, on a pool without the server's transaction timeout. */
export async function importCityFile({ db, settings }, cityFilePath, options?) {
  const untimedDb = openDatabase(settings.databaseUrl);
  try {
    return await importCity({ db: untimedDb, settings }, cityFilePath, options);
  } finally {
    await untimedDb.sequelize.close();
    // Clears the catalog cached for `db`, without waiting for the notification.
    await updateCatalog(db, async () => {});
  }
}
