import { getCountryName } from '@wakala/domain/countries';
import { GUEST_TYPE_LABELS } from '@wakala/domain/labels';
import { isolateText } from '@wakala/domain/text';
import Avatar from '../Avatar';
import IconCircle from '../IconCircle';
import ListRow from '../ListRow';

/** Shows a guest, who may be incomplete. Other props go to its ListRow. */
export default function GuestRow({ guest, isLead, ...props }) {
  const name = guest.fullName.trim();
  const details = [
    isLead && 'Lead guest',
    GUEST_TYPE_LABELS[guest.type],
    guest.nationality && getCountryName(guest.nationality),
  ];
  return (
    <ListRow
      isCompact
      leading={name ? <Avatar name={name} /> : <IconCircle icon="account-outline" tone="neutral" />}
      title={name ? isolateText(name) : 'Unnamed guest'}
      subtitle={details.filter(Boolean).join(' · ')}
      {...props}
    />
  );
}
