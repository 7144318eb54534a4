import { useRef } from 'react';
import useSchemaForm from '../../hooks/useSchemaForm';
import useSubmission from '../../hooks/useSubmission';
import useToast from '../../hooks/useToast';
import { pickChangedFields } from '../../utils/changedFields';

/** Returns the `form` and `submission` that update `record`. `updateRecord` is a mutation trigger. */
export default function useUpdateForm({
  schema,
  record,
  defaultValues = record,
  updateRecord,
  onUpdated,
}) {
  const toast = useToast();
  const baselineRef = useRef({ ...record });
  const form = useSchemaForm(schema, defaultValues);

  function sendChangedFields(values) {
    const changedFields = pickChangedFields(values, baselineRef.current);
    // A failed request may have been applied, so later attempts send its fields even if reverted.
    for (const fieldName of Object.keys(changedFields)) delete baselineRef.current[fieldName];
    return updateRecord({ id: record.id, ...changedFields }).unwrap();
  }

  const submission = useSubmission({
    form,
    sendRequest: sendChangedFields,
    onSuccess({ name }) {
      toast.showSuccess(`${name} saved`);
      onUpdated();
    },
  });
  return { form, submission };
}
