import { useNavigation } from '@react-navigation/native';
import QuotePlaceholder from '../../components/booking/QuotePlaceholder';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import { useGetChangeQuoteQuery } from '../../services/api/bookingChangesApi';
import ChangeReview from './ChangeReview';
import UnchangeableState from './UnchangeableState';

export default function ReviewChangeScreen({ draft }) {
  const { id: bookingId, version, agencyName } = draft.booking;
  const navigation = useNavigation();
  const quoteQuery = useGetChangeQuoteQuery({ bookingId, version, stay: draft.stay });

  function renderBody() {
    const { currentData: quote, error } = quoteQuery;
    if (quote) return <ChangeReview draft={draft} initialQuote={quote} />;
    if (error?.code === 'INVALID_STATUS_TRANSITION') {
      return <UnchangeableState bookingId={bookingId} />;
    }
    return <QuotePlaceholder quoteQuery={quoteQuery} onEditStay={navigation.goBack} />;
  }

  return (
    <Screen>
      <Header title="Review change" subtitle={`${agencyName} · Step 2 of 2`} />
      {renderBody()}
    </Screen>
  );
}
