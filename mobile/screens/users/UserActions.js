import { Fragment } from 'react';
import Column from '../../components/Column';
import Divider from '../../components/Divider';
import MenuRow from '../../components/MenuRow';
import ChangeRoleSheet from './ChangeRoleSheet';
import ChangeStatusSheet from './ChangeStatusSheet';
import PasswordResetSheet from './PasswordResetSheet';
import ReinviteSheet from './ReinviteSheet';
import RevokeInviteSheet from './RevokeInviteSheet';

const ACTIONS = [
  {
    title: 'Change role',
    subtitle: 'Choose what they can see and do',
    icon: 'shield-account-outline',
    Sheet: ChangeRoleSheet,
    isAvailable: ({ status }) => status !== 'invited',
  },
  {
    title: 'Reset password',
    subtitle: 'Get a link for them to choose a new one',
    icon: 'lock-reset',
    Sheet: PasswordResetSheet,
    isAvailable: ({ status, role }) => status === 'active' && role !== null,
  },
  {
    title: 'Deactivate',
    subtitle: 'Remove their access at once',
    icon: 'account-cancel-outline',
    tone: 'danger',
    Sheet: ChangeStatusSheet,
    isAvailable: ({ status }) => status === 'active',
  },
  {
    title: 'Reactivate',
    subtitle: 'Let them sign in again',
    icon: 'account-check-outline',
    Sheet: ChangeStatusSheet,
    isAvailable: ({ status }) => status === 'disabled',
  },
  {
    title: 'Invite again',
    subtitle: 'Get a new link to share',
    icon: 'email-sync-outline',
    Sheet: ReinviteSheet,
    isAvailable: ({ status }) => status === 'invited',
  },
  {
    title: 'Revoke invite',
    subtitle: 'Stop the link from working',
    icon: 'email-remove-outline',
    tone: 'danger',
    Sheet: RevokeInviteSheet,
    isAvailable: ({ status }) => status === 'invited',
  },
];

export default function UserActions({ user, openSheet }) {
  const actions = ACTIONS.filter(({ isAvailable }) => isAvailable(user));
  return (
    <Column>
      {actions.map(({ Sheet, ...action }) => (
        <Fragment key={action.title}>
          <Divider />
          <MenuRow {...action} onPress={() => openSheet(Sheet, { user })} />
        </Fragment>
      ))}
    </Column>
  );
}
