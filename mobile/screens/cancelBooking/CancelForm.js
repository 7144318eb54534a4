import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Footer from '../../components/Footer';
import DiscardGuard from '../../components/forms/DiscardGuard';
import TextField from '../../components/forms/TextField';
import Row from '../../components/Row';
import ScrollContent from '../../components/ScrollContent';
import OfflineBanner from '../../components/states/OfflineBanner';
import useBlockBack from '../../hooks/useBlockBack';
import EstimateCard from './EstimateCard';
import EstimateChangedSheet from './EstimateChangedSheet';
import PolicyCard from './PolicyCard';
import useCancelForm from './useCancelForm';

/** Shows and submits `reviewedEstimate`. A different `estimate` replaces it once the user has seen both. */
export default function CancelForm({ booking, estimate, onEstimateChanged }) {
  const navigation = useNavigation();
  const [reviewedEstimate, setReviewedEstimate] = useState(estimate);
  const { form, submission, refundLimits } = useCancelForm({
    bookingId: booking.id,
    estimate: reviewedEstimate,
    onEstimateChanged,
  });
  const { isDirty } = useFormState({ control: form.control });
  const { submit, isSubmitting } = submission;
  useBlockBack(isSubmitting);
  const hasEstimateChanged =
    estimate.version !== reviewedEstimate.version ||
    estimate.refundEstimate !== reviewedEstimate.refundEstimate;

  return (
    <>
      <ScrollContent>
        <OfflineBanner />
        <PolicyCard estimate={reviewedEstimate} checkIn={booking.checkIn} />
        <EstimateCard estimate={reviewedEstimate} form={form} refundLimits={refundLimits} />
        <Card>
          <TextField form={form} name="reason" label="Reason (optional)" multiline />
        </Card>
      </ScrollContent>
      <Footer>
        <Row gap="md" align="stretch">
          <Button
            variant="secondary"
            label="Keep booking"
            shouldGrow
            isDisabled={isSubmitting}
            onPress={navigation.goBack}
          />
          <Button
            variant="danger"
            label="Confirm cancel"
            shouldGrow
            isOnlineOnly
            isLoading={isSubmitting}
            onPress={submit}
          />
        </Row>
      </Footer>
      {hasEstimateChanged ? (
        <EstimateChangedSheet
          previousEstimate={reviewedEstimate}
          estimate={estimate}
          onClose={() => setReviewedEstimate(estimate)}
        />
      ) : (
        <DiscardGuard isDirty={isDirty && !isSubmitting} />
      )}
    </>
  );
}
