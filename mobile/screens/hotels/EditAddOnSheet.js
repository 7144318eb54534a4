import { addOnSchema } from '@wakala/domain/schemas/hotels';
import FormSheet from '../../components/forms/FormSheet';
import { useUpdateAddOnMutation } from '../../services/api/hotelsApi';
import ActiveField from './ActiveField';
import AddOnFields from './AddOnFields';
import SnapshotHint from './SnapshotHint';
import useUpdateForm from './useUpdateForm';

export default function EditAddOnSheet({ addOn, onClose }) {
  const [updateAddOn] = useUpdateAddOnMutation();
  const { form, submission } = useUpdateForm({
    schema: addOnSchema,
    record: addOn,
    updateRecord: updateAddOn,
    onUpdated: onClose,
  });
  return (
    <FormSheet
      title="Edit add-on"
      form={form}
      submission={submission}
      submitLabel="Save changes"
      onClose={onClose}
    >
      <AddOnFields form={form} />
      <ActiveField form={form} />
      <SnapshotHint />
    </FormSheet>
  );
}
