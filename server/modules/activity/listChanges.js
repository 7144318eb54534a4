/**
 * Returns the `changes` of an activity event. `formattersByLabel` maps each user-facing label to a
 * function that formats that value of a record. Labels whose text is unchanged are omitted.
 */
export function listChanges(formattersByLabel, oldRecord, newRecord) {
  return Object.entries(formattersByLabel)
    .map(([label, formatValue]) => ({
      label,
      oldValue: formatValue(oldRecord),
      newValue: formatValue(newRecord),
    }))
    .filter(({ oldValue, newValue }) => oldValue !== newValue);
}
