import useSchemaForm from '../../hooks/useSchemaForm';
import useSubmission from '../../hooks/useSubmission';
import useToast from '../../hooks/useToast';

/** Returns the `form` and `submission` that create a record. `createRecord` is a mutation trigger. */
export default function useCreateForm({ schema, defaultValues, createRecord, onCreated }) {
  const toast = useToast();
  const form = useSchemaForm(schema, defaultValues);
  const submission = useSubmission({
    form,
    sendRequest: (values, idempotencyKey) => createRecord({ ...values, idempotencyKey }).unwrap(),
    onSuccess(record) {
      toast.showSuccess(`${record.name} added`);
      onCreated(record);
    },
  });
  return { form, submission };
}
