import { pricingRuleSchema } from '@wakala/domain/schemas/pricingRules';
import FormSheet from '../../../components/forms/FormSheet';
import useSchemaForm from '../../../hooks/useSchemaForm';
import useSubmission from '../../../hooks/useSubmission';
import useToast from '../../../hooks/useToast';
import PricingRuleFields from './PricingRuleFields';

/** Edits `initialRule`, and submits it with `saveRule(values, idempotencyKey)`. */
export default function PricingRuleSheet({ title, initialRule, saveRule, onClose }) {
  const toast = useToast();
  const form = useSchemaForm(pricingRuleSchema, initialRule);
  const submission = useSubmission({
    form,
    sendRequest: saveRule,
    onSuccess() {
      onClose();
      toast.showSuccess('Rule saved', 'Confirmed bookings keep their prices.');
    },
  });

  return (
    <FormSheet
      title={title}
      form={form}
      submission={submission}
      submitLabel="Save rule"
      onClose={onClose}
    >
      <PricingRuleFields form={form} />
    </FormSheet>
  );
}
