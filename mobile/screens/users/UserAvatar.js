import Avatar from '../../components/Avatar';
import IconCircle from '../../components/IconCircle';

export default function UserAvatar({ user }) {
  if (user.status === 'invited') return <IconCircle icon="email-outline" tone="warning" />;
  return <Avatar name={user.displayName} tone={user.status === 'active' ? 'brand' : 'neutral'} />;
}
