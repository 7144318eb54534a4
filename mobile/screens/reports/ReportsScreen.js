import { DEFAULT_PERIOD_DAY_COUNT, getPeriod } from '@wakala/domain/dashboard';
import useBookingFilterForm from '../../components/booking/useBookingFilterForm';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import OfflineBanner from '../../components/states/OfflineBanner';
import useCurrentUser from '../../hooks/useCurrentUser';
import { useGetReportSummaryQuery } from '../../services/api/reportsApi';
import { omitEmptyValues } from '../../services/api/requests';
import FiltersCard from './FiltersCard';
import FormatsCard from './FormatsCard';
import PeriodCard from './PeriodCard';
import ReportFooter from './ReportFooter';

export default function ReportsScreen() {
  const { businessDate, agencyName } = useCurrentUser();
  const { form, values, isValid } = useBookingFilterForm({
    dateField: 'createdAt',
    ...getPeriod(businessDate, DEFAULT_PERIOD_DAY_COUNT),
    agencyId: '',
    status: '',
  });
  const filter = omitEmptyValues(values);
  const summaryQuery = useGetReportSummaryQuery(filter, { skip: !isValid });

  return (
    <Screen>
      <Header title="Reports" subtitle={agencyName ?? 'Export bookings as CSV or PDF'} />
      <ScrollContent onRefresh={() => isValid && summaryQuery.refetch()}>
        <OfflineBanner />
        <PeriodCard form={form} values={values} />
        <FiltersCard form={form} values={values} />
        <FormatsCard />
      </ScrollContent>
      <ReportFooter filter={filter} isFilterValid={isValid} summaryQuery={summaryQuery} />
    </Screen>
  );
}
