import useChangedFields from '../../hooks/useChangedFields';
import useSchemaForm from '../../hooks/useSchemaForm';
import useSubmission from '../../hooks/useSubmission';
import useToast from '../../hooks/useToast';

/** Returns the `form` and `submission` that update `record`. `updateRecord` is a mutation trigger. */
export default function useUpdateForm({
  schema,
  record,
  defaultValues = record,
  updateRecord,
  onUpdated,
}) {
  const toast = useToast();
  const collectChangedFields = useChangedFields(record);
  const form = useSchemaForm(schema, defaultValues);

  const submission = useSubmission({
    form,
    sendRequest: (values) =>
      updateRecord({ id: record.id, ...collectChangedFields(values) }).unwrap(),
    onSuccess({ name }) {
      toast.showSuccess(`${name} saved`);
      onUpdated();
    },
  });
  return { form, submission };
}
