import { useState } from 'react';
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
  const [initialRecord] = useState(record);
  const form = useSchemaForm(schema, defaultValues);
  const submission = useSubmission({
    form,
    sendRequest: (values) =>
      updateRecord({ id: record.id, ...pickChangedFields(values, initialRecord) }).unwrap(),
    onSuccess({ name }) {
      toast.showSuccess(`${name} saved`);
      onUpdated();
    },
  });
  return { form, submission };
}
