import { addOnSchema } from '@wakala/domain/schemas/hotels';
import FormSheet from '../../components/forms/FormSheet';
import { useCreateAddOnMutation } from '../../services/api/hotelsApi';
import AddOnFields from './AddOnFields';
import useCreateForm from './useCreateForm';

export default function NewAddOnSheet({ hotelId, onClose }) {
  const [createAddOn] = useCreateAddOnMutation();
  const { form, submission } = useCreateForm({
    schema: addOnSchema,
    defaultValues: { hotelId, name: '', unitPrice: '', unitBasis: '' },
    createRecord: createAddOn,
    onCreated: onClose,
  });
  return (
    <FormSheet
      title="New add-on"
      form={form}
      submission={submission}
      submitLabel="Save add-on"
      onClose={onClose}
    >
      <AddOnFields form={form} />
    </FormSheet>
  );
}
