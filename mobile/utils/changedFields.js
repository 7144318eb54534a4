import { shallowEqual } from 'react-redux';

/**
 * Returns the `values` that differ from `record`, so that a PATCH does not undo a concurrent edit
 * of another field. Pass the record as it was when the form opened, not a refetched one.
 */
export function pickChangedFields(values, record) {
  return Object.fromEntries(
    Object.entries(values).filter(([name, value]) => !shallowEqual(value, record[name])),
  );
}
