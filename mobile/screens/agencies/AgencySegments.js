import { hasPermission } from '@wakala/domain/permissions';
import { useState } from 'react';
import OverlapViewport from '../../components/OverlapViewport';
import SegmentedControl from '../../components/SegmentedControl';
import useCurrentUser from '../../hooks/useCurrentUser';
import UserList from '../users/UserList';
import PricingRuleList from './pricingRules/PricingRuleList';
import TransactionList from './wallet/TransactionList';

const SEGMENTS = [
  { value: 'wallet', label: 'Wallet', permission: 'viewWalletTransactions', List: TransactionList },
  { value: 'pricing', label: 'Pricing rules', permission: 'viewNetRates', List: PricingRuleList },
  { value: 'users', label: 'Users', permission: 'viewUsers', List: UserList },
];

/** The lists of an agency that the user may view. `children` scroll above the segmented control. */
export default function AgencySegments({ agencyId, onRefresh, children }) {
  const user = useCurrentUser();
  const [selectedValue, setSelectedValue] = useState('wallet');
  const segments = SEGMENTS.filter(({ permission }) => hasPermission(user, permission));
  const { List } = segments.find(({ value }) => value === selectedValue);

  const header = (
    <>
      {children}
      <SegmentedControl
        label="Section"
        options={segments}
        value={selectedValue}
        onChange={setSelectedValue}
      />
    </>
  );
  return (
    <OverlapViewport>
      <List agencyId={agencyId} header={header} onRefresh={onRefresh} />
    </OverlapViewport>
  );
}
