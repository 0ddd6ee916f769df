import {parseRecord} from './records';

// AsyncStorage binds each key as one SQLite variable, and old versions allow 999.
const MAX_BATCH_KEY_COUNT = 500;

function splitIntoBatches(keys) {
  const batches = [];
  for (let index = 0; index < keys.length; index += MAX_BATCH_KEY_COUNT) {
    batches.push(keys.slice(index, index + MAX_BATCH_KEY_COUNT));
  }
  return batches;
}

/** Reads `keys` into a Map, leaving out corrupt records and batches that fail. */
export async function readRecords(storage, keys) {
  const recordsByKey = new Map();
  let hasReadFailure = false;
  for (const batch of splitIntoBatches(keys)) {
    try {
      const textsByKey = await storage.getMany(batch);
      for (const key of batch) {
        const record = parseRecord(key, textsByKey[key]);
        if (record) {
          recordsByKey.set(key, record);
        }
      }
    } catch (error) {
      console.warn(`Skipped unreadable records ${batch.join(', ')}`, error);
      hasReadFailure = true;
    }
  }
  return {recordsByKey, hasReadFailure};
}

/** Never rejects: an orphaned key is not shown, and the next start removes it. */
export async function removeOrphanedKeys(storage, keys) {
  try {
    for (const batch of splitIntoBatches(keys)) {
      await storage.removeMany(batch);
    }
  } catch (error) {
    console.warn(`Failed to remove ${keys.length} orphaned keys`, error);
  }
}
