import { PASSWORD_RESET_LIFETIME_HOURS } from '@wakala/domain/accountLinks';
import { isolateText } from '@wakala/domain/text';
import ConfirmationSheet from '../../components/sheets/ConfirmationSheet';
import useSubmission from '../../hooks/useSubmission';
import useToast from '../../hooks/useToast';
import { useCreatePasswordResetMutation } from '../../services/api/usersApi';
import ShareLinkSheet from './ShareLinkSheet';

export default function PasswordResetSheet({ user, openSheet, onClose }) {
  const toast = useToast();
  const [createPasswordReset] = useCreatePasswordResetMutation();
  const name = isolateText(user.displayName);

  function showLink({ url }) {
    openSheet(ShareLinkSheet, {
      title: 'Reset link ready',
      recipient: name,
      introduction: 'Choose a new password for Wakala.',
      lifetime: `${PASSWORD_RESET_LIFETIME_HOURS} hours`,
      url,
    });
  }

  function reportDisabledUser() {
    onClose();
    toast.showWarning('This user was deactivated', 'Reactivate them first.');
  }

  const submission = useSubmission({
    sendRequest: () => createPasswordReset(user.id).unwrap(),
    onSuccess: showLink,
    failureHandlers: { INVALID_STATUS_TRANSITION: reportDisabledUser },
  });

  return (
    <ConfirmationSheet
      title="Reset password"
      message={`You get a link to share with ${name}. Their current password works until they use it. Any earlier reset link stops working.`}
      confirmLabel="Create link"
      variant="primary"
      submission={submission}
      onClose={onClose}
    />
  );
}
