import { isolateText } from '@wakala/domain/text';
import ConfirmationSheet from '../../components/sheets/ConfirmationSheet';
import useSubmission from '../../hooks/useSubmission';
import useToast from '../../hooks/useToast';
import { useUpdateAgencyMutation } from '../../services/api/agenciesApi';

const TRANSITIONS_BY_STATUS = {
  active: {
    newStatus: 'suspended',
    verb: 'Suspend',
    variant: 'danger',
    successTitle: 'Agency suspended',
    effect:
      'will not be able to book or invite, nor will staff on its behalf. Its bookings stay, and it can still cancel them and receive money.',
  },
  suspended: {
    newStatus: 'active',
    verb: 'Reactivate',
    variant: 'primary',
    successTitle: 'Agency reactivated',
    effect: 'will be able to book and invite again.',
  },
};

/** Suspends an active agency, or reactivates a suspended one. */
export default function AgencyStatusSheet({ agency, onClose }) {
  const { newStatus, verb, variant, effect, successTitle } = TRANSITIONS_BY_STATUS[agency.status];
  const toast = useToast();
  const [updateAgency] = useUpdateAgencyMutation();
  const submission = useSubmission({
    sendRequest: () => updateAgency({ agencyId: agency.id, status: newStatus }).unwrap(),
    onSuccess() {
      onClose();
      toast.showSuccess(successTitle);
    },
  });

  return (
    <ConfirmationSheet
      title={`${verb} this agency?`}
      message={`${isolateText(agency.name)} ${effect}`}
      confirmLabel={`${verb} agency`}
      variant={variant}
      submission={submission}
      onClose={onClose}
    />
  );
}
