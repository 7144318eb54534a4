import Avatar from '../../components/Avatar';
import IconCircle from '../../components/IconCircle';

export default function UserAvatar({ user, size }) {
  if (user.status === 'invited')
    return <IconCircle icon="email-outline" tone="warning" size={size} />;
  return (
    <Avatar
      name={user.displayName}
      tone={user.status === 'active' ? 'brand' : 'neutral'}
      size={size}
    />
  );
}
