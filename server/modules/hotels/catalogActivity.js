import { listChanges } from '../activity/listChanges.js';
import { recordActivity } from '../activity/recordActivity.js';

const COMMON_CHANGE_FORMATTERS = {
  Name: (record) => record.name,
  Status: (record) => (record.active ? 'Active' : 'Inactive'),
};

function getUpdateVerb(oldRecord, newRecord) {
  if (oldRecord.active === newRecord.active) return 'Edited';
  return newRecord.active ? 'Reactivated' : 'Deactivated';
}

/**
 * Records the update of a hotel, room type or add-on, unless it changed nothing. `subject` follows
 * the summary's verb, and `changeFormatters` covers the fields other than `name` and `active`.
 */
export async function recordCatalogUpdate(
  context,
  { type, hotelId, subject, changeFormatters, oldRecord, newRecord },
) {
  const formatters = { ...COMMON_CHANGE_FORMATTERS, ...changeFormatters };
  const changes = listChanges(formatters, oldRecord, newRecord);
  if (changes.length === 0) return;
  const summary = `${getUpdateVerb(oldRecord, newRecord)} ${subject}`;
  await recordActivity(context, { type, refId: hotelId, summary, changes });
}
