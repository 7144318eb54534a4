import ListRow from '../../components/ListRow';
import ListSegment from '../../components/ListSegment';
import PagedList from '../../components/PagedList';
import Text from '../../components/Text';
import useCurrentUser from '../../hooks/useCurrentUser';
import UserAvatar from './UserAvatar';
import UserSheet from './UserSheet';
import UserStatusBadge from './UserStatusBadge';
import { describeRoleAndExpiry, formatUserTitle } from './userText';

/** A PagedList of users and invitees. `openSheet` comes from useSheet. */
export default function UserRows({ shouldShowAgency, openSheet, ...listProps }) {
  const currentUser = useCurrentUser();

  function renderUser(user, index, users) {
    return (
      <ListSegment items={users} index={index}>
        <ListRow
          leading={<UserAvatar user={user} />}
          title={formatUserTitle(user, currentUser)}
          subtitle={describeRoleAndExpiry(user)}
          trailing={<UserStatusBadge user={user} />}
          onPress={() => openSheet(UserSheet, { user })}
        >
          {shouldShowAgency && user.agencyName !== null && (
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {user.agencyName}
            </Text>
          )}
        </ListRow>
      </ListSegment>
    );
  }

  return <PagedList gap="none" renderItem={renderUser} {...listProps} />;
}
