import { INVITE_LIFETIME_DAYS } from '@wakala/domain/accountLinks';
import ShareLinkSheet from './ShareLinkSheet';

export default function InviteLinkSheet({ invite, onClose }) {
  return (
    <ShareLinkSheet
      title="Invite link ready"
      recipient={invite.email}
      introduction="You are invited to Wakala."
      lifetime={`${INVITE_LIFETIME_DAYS} days`}
      url={invite.url}
      onClose={onClose}
    />
  );
}
