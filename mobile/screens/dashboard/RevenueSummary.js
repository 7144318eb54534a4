import { calculatePercentChange } from '@wakala/domain/dashboard';
import {
  ZERO_AMOUNT,
  compareAmounts,
  formatAmount,
  formatMoney,
  formatPercent,
  getAbsoluteAmount,
} from '@wakala/domain/money';
import Badge from '../../components/Badge';
import Column from '../../components/Column';
import HeadlineAmount from '../../components/HeadlineAmount';
import Row from '../../components/Row';
import Text from '../../components/Text';
import usePermission from '../../hooks/usePermission';

const TRENDS_BY_SIGN = {
  [-1]: { icon: 'trending-down', tone: 'danger', description: 'Down' },
  [0]: { icon: 'trending-neutral', tone: 'neutral', description: 'Changed by' },
  [1]: { icon: 'trending-up', tone: 'brand', description: 'Up' },
};

/** Returns null when the previous period has no revenue to compare with. */
function getTrend({ revenue, previousRevenue }) {
  const percent = calculatePercentChange(revenue, previousRevenue);
  if (percent === null) return null;
  return {
    ...TRENDS_BY_SIGN[compareAmounts(percent, ZERO_AMOUNT)],
    label: formatPercent(getAbsoluteAmount(percent)),
  };
}

export default function RevenueSummary({ dashboard }) {
  const { days, revenue, previousRevenue } = dashboard;
  const title = usePermission('viewAllAgencies') ? 'Revenue' : 'Spend';
  const trend = getTrend(dashboard);
  const comparison = `${formatAmount(previousRevenue)} in the previous ${days} days`;
  const spokenTrend = trend ? `${trend.description} ${trend.label} from ` : '';

  return (
    <Column accessible aria-label={`${title} ${formatMoney(revenue)}. ${spokenTrend}${comparison}`}>
      <Row justify="space-between">
        <Text variant="caption" color="textMuted">
          {title}
        </Text>
        {trend && <Badge icon={trend.icon} tone={trend.tone} label={trend.label} />}
      </Row>
      <HeadlineAmount amount={revenue} />
      <Text variant="caption" color="textMuted">
        {comparison}
      </Text>
    </Column>
  );
}
