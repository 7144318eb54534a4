import { formatAmount } from '@wakala/domain/money';
import { agencyDetailsSchema } from '@wakala/domain/schemas/agencies';
import FormSheet from '../../components/forms/FormSheet';
import useChangedFields from '../../hooks/useChangedFields';
import useSchemaForm from '../../hooks/useSchemaForm';
import useSubmission from '../../hooks/useSubmission';
import useToast from '../../hooks/useToast';
import { useUpdateAgencyMutation } from '../../services/api/agenciesApi';
import AgencyDetailsFields from './AgencyDetailsFields';

export default function EditAgencySheet({ agency, onClose }) {
  const { id: agencyId, name, contactEmail, creditLimit } = agency;
  const toast = useToast();
  const form = useSchemaForm(agencyDetailsSchema, {
    name,
    contactEmail,
    creditLimit: formatAmount(creditLimit),
  });
  const collectChangedFields = useChangedFields(agency);
  const [updateAgency] = useUpdateAgencyMutation();
  const submission = useSubmission({
    form,
    sendRequest: (values) => updateAgency({ agencyId, ...collectChangedFields(values) }).unwrap(),
    onSuccess() {
      onClose();
      toast.showSuccess('Agency saved');
    },
  });

  return (
    <FormSheet
      title="Edit agency"
      form={form}
      submission={submission}
      submitLabel="Save changes"
      onClose={onClose}
    >
      <AgencyDetailsFields form={form} />
    </FormSheet>
  );
}
