import Badge from '../../components/Badge';

const BADGES = {
  active: { label: 'Active', icon: 'check-circle', tone: 'brand' },
  invited: { label: 'Invited', icon: 'email-outline', tone: 'warning' },
  expired: { label: 'Expired', icon: 'clock-alert-outline', tone: 'danger' },
  unapproved: { label: 'Not approved', icon: 'alert-outline', tone: 'warning' },
  disabled: { label: 'Disabled', icon: 'cancel', tone: 'neutral' },
};

function getBadge({ status, role, isInviteExpired }) {
  if (isInviteExpired) return BADGES.expired;
  return status === 'active' && role === null ? BADGES.unapproved : BADGES[status];
}

export default function UserStatusBadge({ user }) {
  return <Badge {...getBadge(user)} />;
}
