import ConfirmationSheet from '../../components/sheets/ConfirmationSheet';
import useSubmission from '../../hooks/useSubmission';
import useToast from '../../hooks/useToast';
import { useRevokeInviteMutation } from '../../services/api/usersApi';

export default function RevokeInviteSheet({ user: { email, inviteId }, onClose }) {
  const toast = useToast();
  const [revokeInvite] = useRevokeInviteMutation();

  function reportAcceptedInvite() {
    onClose();
    toast.showWarning('This invite was already accepted', 'Deactivate the user to remove access.');
  }

  const submission = useSubmission({
    sendRequest: () => revokeInvite(inviteId).unwrap(),
    onSuccess() {
      onClose();
      toast.showSuccess('Invite revoked');
    },
    failureHandlers: { INVALID_STATUS_TRANSITION: reportAcceptedInvite },
  });

  return (
    <ConfirmationSheet
      title="Revoke this invite?"
      message={`The link for ${email} stops working. You can invite them again later.`}
      confirmLabel="Revoke"
      submission={submission}
      onClose={onClose}
    />
  );
}
