import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Card from '../../components/Card';
import Column from '../../components/Column';
import FadeInView from '../../components/FadeInView';
import { colors, radius } from '../../constants/theme';
import DailyBookingsChart from './DailyBookingsChart';
import EmptyChart from './EmptyChart';
import RevenueSummary from './RevenueSummary';
import StatusTiles from './StatusTiles';
import TopAgenciesCard from './TopAgenciesCard';

/** The cards that depend on the period. `isStale` is true while another period loads. */
export default function PeriodFigures({ dashboard, isStale }) {
  const navigation = useNavigation();
  const { days, startDate, endDate, dailyBookings, countsByStatus, topAgencies } = dashboard;
  const hasBookings = dailyBookings.some((day) => day.bookingCount > 0);

  function openBookings(conditions) {
    const filter = { ...conditions, dateField: 'createdAt', startDate, endDate };
    navigation.navigate('Bookings', { filter });
  }

  return (
    <Column gap="md" aria-busy={isStale} style={isStale && styles.stale}>
      <FadeInView>
        <Card gap="lg">
          <RevenueSummary dashboard={dashboard} />
          {hasBookings ? (
            <DailyBookingsChart key={days} dailyBookings={dailyBookings} />
          ) : (
            <EmptyChart days={days} />
          )}
          {isStale && (
            <ActivityIndicator aria-label="Loading" color={colors.brand} style={styles.overlay} />
          )}
        </Card>
      </FadeInView>
      <FadeInView index={1}>
        <StatusTiles
          countsByStatus={countsByStatus}
          onOpen={(status) => openBookings({ status })}
        />
      </FadeInView>
      {topAgencies && (
        <FadeInView index={2}>
          <TopAgenciesCard
            agencies={topAgencies}
            onOpen={(agencyId) => openBookings({ agencyId })}
          />
        </FadeInView>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  stale: { pointerEvents: 'none' },
  overlay: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    opacity: 0.7,
  },
});
