import { isolateText } from '@wakala/domain/text';
import { useState } from 'react';
import ConfirmationSheet from '../../components/sheets/ConfirmationSheet';
import useSubmission from '../../hooks/useSubmission';
import useToast from '../../hooks/useToast';
import { useUpdateAgencyMutation } from '../../services/api/agenciesApi';

const TRANSITIONS_BY_STATUS = {
  active: {
    newStatus: 'suspended',
    verb: 'Suspend',
    variant: 'danger',
    effect:
      'will not be able to book or invite, nor will staff on its behalf. Its bookings stay, and it can still cancel them and receive money.',
  },
  suspended: {
    newStatus: 'active',
    verb: 'Reactivate',
    variant: 'primary',
    effect: 'will be able to book and invite again.',
  },
};
const SUCCESS_TITLES = { suspended: 'Agency suspended', active: 'Agency reactivated' };

/** Suspends an active agency, or reactivates a suspended one. */
export default function AgencyStatusSheet({ agency, onClose }) {
  // Fixed at mount. After a lost response `agency` has the new status, and a retry must not revert it.
  const [{ newStatus, verb, variant, effect }] = useState(TRANSITIONS_BY_STATUS[agency.status]);
  const toast = useToast();
  const [updateAgency] = useUpdateAgencyMutation();
  const submission = useSubmission({
    sendRequest: () => updateAgency({ agencyId: agency.id, status: newStatus }).unwrap(),
    onSuccess() {
      onClose();
      toast.showSuccess(SUCCESS_TITLES[newStatus]);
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
