import { formatMarkup, formatRuleDates, formatRuleScope } from '@wakala/domain/pricingRuleText';
import Notice from '../../../components/Notice';
import ConfirmationSheet from '../../../components/sheets/ConfirmationSheet';
import useSubmission from '../../../hooks/useSubmission';
import useToast from '../../../hooks/useToast';
import { useDeletePricingRuleMutation } from '../../../services/api/pricingRulesApi';

export default function DeleteRuleSheet({ rule, onClose }) {
  const toast = useToast();
  const [deleteRule] = useDeletePricingRuleMutation();

  function reportDeletion() {
    onClose();
    toast.showSuccess('Rule deleted');
  }

  const submission = useSubmission({
    sendRequest: () => deleteRule(rule.id).unwrap(),
    onSuccess: reportDeletion,
    // A retry after a lost response gets NOT_FOUND.
    failureHandlers: { NOT_FOUND: reportDeletion },
  });

  return (
    <ConfirmationSheet
      title="Delete this rule?"
      message="New bookings will use the next rule that applies, or else the net rate. Confirmed bookings keep their prices."
      confirmLabel="Delete rule"
      submission={submission}
      onClose={onClose}
    >
      <Notice
        icon="tag-outline"
        title={formatRuleScope(rule)}
        message={`${formatMarkup(rule)} · ${formatRuleDates(rule)}`}
      />
    </ConfirmationSheet>
  );
}
