import ConfirmationSheet from '../../components/sheets/ConfirmationSheet';
import useSubmission from '../../hooks/useSubmission';
import { useCreateInviteMutation } from '../../services/api/usersApi';
import InviteLinkSheet from './InviteLinkSheet';

export default function ReinviteSheet({ user: { email, role, agencyId }, openSheet, onClose }) {
  const [createInvite] = useCreateInviteMutation();
  const submission = useSubmission({
    sendRequest: () => createInvite({ email, role, agencyId }).unwrap(),
    onSuccess: (invite) => openSheet(InviteLinkSheet, { invite }),
  });

  return (
    <ConfirmationSheet
      title="Invite again"
      message={`You get a new link to share with ${email}. The earlier link stops working.`}
      confirmLabel="Create link"
      variant="primary"
      submission={submission}
      onClose={onClose}
    />
  );
}
