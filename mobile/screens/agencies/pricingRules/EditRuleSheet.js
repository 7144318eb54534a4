import { useUpdatePricingRuleMutation } from '../../../services/api/pricingRulesApi';
import { pickChangedFields } from '../../../utils/changedFields';
import PricingRuleSheet from './PricingRuleSheet';

export default function EditRuleSheet({ rule, onClose }) {
  const [updateRule] = useUpdatePricingRuleMutation();

  function saveRule(values) {
    return updateRule({ ruleId: rule.id, ...pickChangedFields(values, rule) }).unwrap();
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
