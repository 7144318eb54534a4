import Badge from '../../components/Badge';

const BADGES = {
  active: { label: 'Active', icon: 'check-circle', tone: 'brand' },
  invited: { label: 'Invited', icon: 'email-outline', tone: 'warning' },
  expired: { label: 'Expired', icon: 'clock-alert-outline', tone: 'danger' },
  disabled: { label: 'Disabled', icon: 'cancel', tone: 'neutral' },
};

export default function UserStatusBadge({ user }) {
  return <Badge {...BADGES[user.isInviteExpired ? 'expired' : user.status]} />;
}
