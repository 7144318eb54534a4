import { DEFAULT_PERIOD_DAY_COUNT, PERIOD_DAY_COUNTS } from '@wakala/domain/dashboard';
import { formatDate } from '@wakala/domain/dates';
import { useState } from 'react';
import Avatar from '../../components/Avatar';
import FadeInView from '../../components/FadeInView';
import OverlapViewport from '../../components/OverlapViewport';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import SegmentedControl from '../../components/SegmentedControl';
import OfflineBanner from '../../components/states/OfflineBanner';
import QueryView from '../../components/states/QueryView';
import TabHeader from '../../components/TabHeader';
import Touchable from '../../components/Touchable';
import { sizes } from '../../constants/theme';
import useCurrentUser from '../../hooks/useCurrentUser';
import FirstStepsCard from './FirstStepsCard';
import PeriodFigures from './PeriodFigures';
import RecentActivityCard from './RecentActivityCard';
import useDashboardQueries from './useDashboardQueries';
import WalletSummaryCard from './WalletSummaryCard';

const PERIOD_OPTIONS = PERIOD_DAY_COUNTS.map((days) => ({ value: days, label: `${days} days` }));

export default function DashboardScreen({ navigation }) {
  const user = useCurrentUser();
  const [days, setDays] = useState(DEFAULT_PERIOD_DAY_COUNT);
  const { dashboardQuery, activityQuery, agencyQuery } = useDashboardQueries(days, user.agencyId);

  const accountButton = (
    <Touchable aria-label="Your account" onPress={() => navigation.navigate('More')}>
      <Avatar name={user.displayName} size={sizes.touchTarget} />
    </Touchable>
  );

  return (
    <Screen>
      <TabHeader
        title="Dashboard"
        overline={formatDate(user.businessDate, 'EEEE d MMMM')}
        action={accountButton}
        hasOverlap
      >
        {!dashboardQuery.currentData?.firstSteps && (
          <SegmentedControl
            label="Period"
            variant="header"
            options={PERIOD_OPTIONS}
            value={days}
            onChange={setDays}
          />
        )}
      </TabHeader>
      <QueryView query={dashboardQuery} subject="the dashboard">
        {(dashboard) => (
          <OverlapViewport>
            <ScrollContent onRefresh={dashboardQuery.refetch}>
              <OfflineBanner query={dashboardQuery} />
              {dashboard.firstSteps ? (
                <FirstStepsCard firstSteps={dashboard.firstSteps} />
              ) : (
                <PeriodFigures dashboard={dashboard} isStale={dashboard.days !== days} />
              )}
              {user.agencyId && (
                <FadeInView index={2}>
                  <WalletSummaryCard query={agencyQuery} />
                </FadeInView>
              )}
              <FadeInView index={3}>
                <RecentActivityCard query={activityQuery} />
              </FadeInView>
            </ScrollContent>
          </OverlapViewport>
        )}
      </QueryView>
    </Screen>
  );
}
