import useChangedFields from '../../../hooks/useChangedFields';
import { useUpdatePricingRuleMutation } from '../../../services/api/pricingRulesApi';
import PricingRuleSheet from './PricingRuleSheet';

export default function EditRuleSheet({ rule, onClose }) {
  const collectChangedFields = useChangedFields(rule);
  const [updateRule] = useUpdatePricingRuleMutation();

  function saveRule(values) {
    return updateRule({ ruleId: rule.id, ...collectChangedFields(values) }).unwrap();
  }

  return (
    <PricingRuleSheet
      title="Edit pricing rule"
      initialRule={rule}
      saveRule={saveRule}
      onClose={onClose}
    />
  );
}
