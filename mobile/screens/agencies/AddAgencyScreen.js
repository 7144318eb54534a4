import { newAgencyFormSchema } from '@wakala/domain/schemas/agencies';
import { useWatch } from 'react-hook-form';
import Card from '../../components/Card';
import CardTitle from '../../components/CardTitle';
import AmountField from '../../components/forms/AmountField';
import FormScreen from '../../components/forms/FormScreen';
import useSchemaForm from '../../hooks/useSchemaForm';
import useSubmission from '../../hooks/useSubmission';
import useToast from '../../hooks/useToast';
import { useCreateAgencyMutation } from '../../services/api/agenciesApi';
import AgencyDetailsFields from './AgencyDetailsFields';
import ExamplePrice from './pricingRules/ExamplePrice';

const INITIAL_VALUES = { name: '', contactEmail: '', creditLimit: '0', markupPercent: '' };

export default function AddAgencyScreen({ navigation }) {
  const toast = useToast();
  const form = useSchemaForm(newAgencyFormSchema, INITIAL_VALUES);
  const markupText = useWatch({ control: form.control, name: 'markupPercent' });
  const [createAgency] = useCreateAgencyMutation();

  function openAgency(agency) {
    navigation.replace('AgencyDetail', { agencyId: agency.id });
    toast.showSuccess('Agency added', 'Invite its first admin under Users.');
  }

  const submission = useSubmission({
    form,
    sendRequest: (values, idempotencyKey) => createAgency({ ...values, idempotencyKey }).unwrap(),
    onSuccess: openAgency,
  });

  return (
    <FormScreen title="New agency" form={form} submission={submission} submitLabel="Save agency">
      <Card>
        <CardTitle icon="card-account-details-outline" title="Details" />
        <AgencyDetailsFields form={form} />
      </Card>
      <Card>
        <CardTitle icon="tag-outline" title="Pricing" />
        <AmountField
          form={form}
          name="markupPercent"
          label="Markup on all hotels"
          icon="trending-up"
          unit="%"
          hint="With 0, the agency books at the net rate."
        />
        <ExamplePrice type="percentMarkup" valueText={markupText} />
      </Card>
    </FormScreen>
  );
}
