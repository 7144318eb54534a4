import MenuRow from '../../components/MenuRow';
import useCurrentUser from '../../hooks/useCurrentUser';
import ResetAdviceSheet from '../auth/ResetAdviceSheet';
import ChangePasswordSheet from './ChangePasswordSheet';
import HelpSheet from './HelpSheet';
import MenuSection from './MenuSection';

const NO_PASSWORD_ADVICE = {
  title: 'You use single sign-on',
  message: 'Your account has no Wakala password. You can add one with a reset link.',
};

export default function AccountMenu({ openSheet }) {
  const { hasPassword } = useCurrentUser();

  function openPasswordSheet() {
    if (hasPassword) openSheet(ChangePasswordSheet);
    else openSheet(ResetAdviceSheet, NO_PASSWORD_ADVICE);
  }

  return (
    <MenuSection title="Account">
      <MenuRow
        icon="lock-outline"
        title="Password"
        subtitle={hasPassword ? 'Change your password' : NO_PASSWORD_ADVICE.title}
        onPress={openPasswordSheet}
      />
      <MenuRow
        icon="lifebuoy"
        title="Help"
        subtitle="How to reach support"
        onPress={() => openSheet(HelpSheet)}
      />
    </MenuSection>
  );
}
