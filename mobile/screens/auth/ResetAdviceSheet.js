import { PASSWORD_RESET_LIFETIME_HOURS } from '@wakala/domain/accountLinks';
import AdviceSheet from '../../components/sheets/AdviceSheet';

const STEPS = [
  {
    icon: 'account-voice',
    title: 'Ask for a reset link',
    subtitle: 'From your agency’s admin or a staff admin',
  },
  {
    icon: 'cellphone-link',
    title: 'Open it on this phone',
    subtitle: `It works once, for ${PASSWORD_RESET_LIFETIME_HOURS} hours`,
  },
  { icon: 'lock-reset', title: 'Choose a new password', subtitle: 'You are signed in at once' },
];

/** Explains how to get a password reset link. Takes `title`, `message` and `onClose`. */
export default function ResetAdviceSheet(props) {
  return <AdviceSheet items={STEPS} {...props} />;
}
