import { addDaysToDate, formatDateRange, formatTimeZone } from '@wakala/domain/dates';
import { formatPercent, isPositiveAmount } from '@wakala/domain/money';
import { StyleSheet, View } from 'react-native';
import Column from '../../components/Column';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { colors, radius, spacing } from '../../constants/theme';
import useCurrentUser from '../../hooks/useCurrentUser';

const FREE_PALETTE = { text: 'brand', currentBar: 'accent', otherBar: 'brandSoft' };
const PENALTY_PALETTE = { text: 'warning', currentBar: 'rating', otherBar: 'divider' };

function Period({ title, detail, palette, isCurrent }) {
  const barColor = colors[isCurrent ? palette.currentBar : palette.otherBar];
  return (
    <Column accessible shouldGrow>
      <View style={[styles.bar, { backgroundColor: barColor }]} />
      <Text variant="label" color={isCurrent ? palette.text : 'textMuted'}>
        {isCurrent ? `${title} · applies today` : title}
      </Text>
      <Text variant="caption" color="textMuted">
        {detail}
      </Text>
    </Column>
  );
}

/** The free period and the penalty period of a booking's policy, with today's marked. */
export default function PolicyPeriods({ estimate, checkIn }) {
  const { businessTimeZone } = useCurrentUser();
  const { businessDate, freeCancellationDeadline } = estimate;
  const { penaltyPercent } = estimate.cancellationPolicy;
  const lastFreeDate = isPositiveAmount(penaltyPercent) ? freeCancellationDeadline : checkIn;
  const lastFreeDateText = formatDateRange(lastFreeDate, lastFreeDate, businessDate);
  return (
    <Row gap="xs" align="flex-start">
      <Period
        title="Free"
        detail={`Through ${lastFreeDateText}, 23:59\n${formatTimeZone(businessTimeZone)}`}
        palette={FREE_PALETTE}
        isCurrent={businessDate <= lastFreeDate}
      />
      {lastFreeDate < checkIn && (
        <Period
          title={formatPercent(penaltyPercent)}
          detail={formatDateRange(addDaysToDate(lastFreeDate, 1), checkIn, businessDate)}
          palette={PENALTY_PALETTE}
          isCurrent={businessDate > lastFreeDate}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, marginBottom: spacing.sm, borderRadius: radius.pill },
});
