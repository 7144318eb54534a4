import useCurrentUser from '../../../hooks/useCurrentUser';
import { useCreatePricingRuleMutation } from '../../../services/api/pricingRulesApi';
import PricingRuleSheet from './PricingRuleSheet';

const EMPTY_RULE = {
  hotelId: null,
  hotelName: null,
  type: 'percentMarkup',
  value: '',
  validTo: null,
};

export default function AddRuleSheet({ agencyId, onClose }) {
  const { businessDate } = useCurrentUser();
  const [createRule] = useCreatePricingRuleMutation();
  return (
    <PricingRuleSheet
      title="New pricing rule"
      initialRule={{ ...EMPTY_RULE, agencyId, validFrom: businessDate }}
      saveRule={(values, idempotencyKey) => createRule({ ...values, idempotencyKey }).unwrap()}
      onClose={onClose}
    />
  );
}
