import { getPricingRuleStatus, selectPricingRule } from '@wakala/domain/pricing';
import { formatMarkup, formatRuleDates, formatRuleScope } from '@wakala/domain/pricingRuleText';
import { StyleSheet } from 'react-native';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import IconButton from '../../../components/IconButton';
import IconCircle from '../../../components/IconCircle';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { spacing } from '../../../constants/theme';
import useCurrentUser from '../../../hooks/useCurrentUser';
import useIsOnline from '../../../hooks/useIsOnline';
import usePermission from '../../../hooks/usePermission';

const BADGES_BY_STATUS = {
  inForce: { label: 'In force', icon: 'check-circle', tone: 'brand' },
  scheduled: { label: 'Scheduled', icon: 'clock-outline', tone: 'info' },
  ended: { label: 'Ended', icon: 'calendar-remove-outline', tone: 'neutral' },
};

/** `agencyRules` are the agency's loaded rules, which may override `rule`. */
export default function PricingRuleCard({ rule, agencyRules, onEdit, onDelete }) {
  const { businessDate } = useCurrentUser();
  const canEdit = usePermission('editAgencies');
  const isOnline = useIsOnline();
  const status = getPricingRuleStatus(rule, businessDate);
  const appliedRule = selectPricingRule(agencyRules, {
    hotelId: rule.hotelId,
    checkIn: businessDate,
  });
  const isOverridden = status === 'inForce' && appliedRule.id !== rule.id;
  const badge = BADGES_BY_STATUS[status];
  const ruleName = `${formatRuleScope(rule)}, ${formatMarkup(rule)}`;

  return (
    <Card>
      <Row gap="md">
        <IconCircle icon={rule.hotelId ? 'bed-king-outline' : 'earth'} tone={badge.tone} />
        <Column shouldGrow>
          <Text variant="label">{formatRuleScope(rule)}</Text>
          <Text variant="caption" color="textMuted">
            {formatRuleDates(rule)}
          </Text>
        </Column>
        <Badge {...badge} />
      </Row>
      <Row>
        <Column shouldGrow>
          <Text
            variant="subtitle"
            color={status === 'ended' || isOverridden ? 'textMuted' : 'text'}
          >
            {formatMarkup(rule)}
          </Text>
          {isOverridden && (
            <Text variant="caption" color="warning">
              A later rule overrides it today
            </Text>
          )}
        </Column>
        {canEdit && (
          <Row gap="none" style={styles.actions}>
            <IconButton
              icon="pencil-outline"
              label={`Edit ${ruleName}`}
              isDisabled={!isOnline}
              onPress={onEdit}
            />
            <IconButton
              icon="trash-can-outline"
              label={`Delete ${ruleName}`}
              isDisabled={!isOnline}
              onPress={onDelete}
            />
          </Row>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ actions: { margin: -spacing.sm } });
