import { isolateText } from '@wakala/domain/text';
import ConfirmationSheet from '../../components/sheets/ConfirmationSheet';
import useSubmission from '../../hooks/useSubmission';
import useToast from '../../hooks/useToast';
import { useUpdateUserMutation } from '../../services/api/usersApi';
import IssuedLinksNotice from './IssuedLinksNotice';

const TRANSITIONS_BY_STATUS = {
  active: {
    nextStatus: 'disabled',
    label: 'Deactivate',
    variant: 'danger',
    message: 'They lose access at once. Their bookings stay, and you can reactivate them later.',
    successTitle: 'User deactivated',
  },
  disabled: {
    nextStatus: 'active',
    label: 'Reactivate',
    variant: 'primary',
    message: 'They will be able to sign in again, the same way as before.',
    successTitle: 'User reactivated',
  },
};

/** Deactivates an active user, or reactivates a disabled one. */
export default function ChangeStatusSheet({ user, onClose }) {
  const toast = useToast();
  const [updateUser] = useUpdateUserMutation();
  const { nextStatus, label, variant, message, successTitle } = TRANSITIONS_BY_STATUS[user.status];
  const submission = useSubmission({
    sendRequest: () => updateUser({ userId: user.id, status: nextStatus }).unwrap(),
    onSuccess() {
      onClose();
      toast.showSuccess(successTitle, user.displayName);
    },
  });

  return (
    <ConfirmationSheet
      title={`${label} ${isolateText(user.displayName)}?`}
      message={message}
      confirmLabel={label}
      variant={variant}
      submission={submission}
      onClose={onClose}
    >
      <IssuedLinksNotice user={user} />
    </ConfirmationSheet>
  );
}
