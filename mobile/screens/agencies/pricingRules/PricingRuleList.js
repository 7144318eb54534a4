import Button from '../../../components/Button';
import PagedList from '../../../components/PagedList';
import Row from '../../../components/Row';
import StateMessage from '../../../components/states/StateMessage';
import Text from '../../../components/Text';
import usePermission from '../../../hooks/usePermission';
import useSheet from '../../../hooks/useSheet';
import { useListPricingRulesInfiniteQuery } from '../../../services/api/pricingRulesApi';
import AddRuleSheet from './AddRuleSheet';
import DeleteRuleSheet from './DeleteRuleSheet';
import EditRuleSheet from './EditRuleSheet';
import PricingRuleCard from './PricingRuleCard';

/** An agency's pricing rules, with the sheets that edit them. Other props go to its PagedList. */
export default function PricingRuleList({ agencyId, header, ...listProps }) {
  const canEdit = usePermission('editAgencies');
  const query = useListPricingRulesInfiniteQuery({ agencyId });
  const { sheet, openSheet } = useSheet();

  const listHeader = (
    <>
      {header}
      <Row gap="md" justify="space-between">
        <Text variant="caption" color="textMuted">
          A hotel’s own rule comes first. Rules never add up.
        </Text>
        {canEdit && (
          <Button
            variant="text"
            icon="plus-circle-outline"
            label="Add rule"
            isOnlineOnly
            onPress={() => openSheet(AddRuleSheet, { agencyId })}
          />
        )}
      </Row>
    </>
  );
  const emptyState = (
    <StateMessage
      icon="tag-outline"
      title="No pricing rules"
      message="This agency books at the net rate until a staff admin adds a rule."
    />
  );

  return (
    <>
      <PagedList
        query={query}
        header={listHeader}
        emptyState={emptyState}
        renderItem={(rule, index, rules) => (
          <PricingRuleCard
            rule={rule}
            agencyRules={rules}
            onEdit={() => openSheet(EditRuleSheet, { rule })}
            onDelete={() => openSheet(DeleteRuleSheet, { rule })}
          />
        )}
        {...listProps}
      />
      {sheet}
    </>
  );
}
