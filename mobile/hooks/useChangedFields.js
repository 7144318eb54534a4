import { useRef } from 'react';
import { pickChangedFields } from '../utils/changedFields';

/** Returns `collectChangedFields(values)`, which gives the fields to send in an update of `record`. */
export default function useChangedFields(record) {
  const baselineRef = useRef({ ...record });

  return function collectChangedFields(values) {
    const changedFields = pickChangedFields(values, baselineRef.current);
    // A failed request may have been applied, so later attempts send its fields even if reverted.
    for (const fieldName of Object.keys(changedFields)) delete baselineRef.current[fieldName];
    return changedFields;
  };
}
