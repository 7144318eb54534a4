import { passwordResetSchema } from '@wakala/domain/schemas/auth';
import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import DiscardGuard from '../../components/forms/DiscardGuard';
import NewPasswordField from '../../components/forms/NewPasswordField';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';
import useSchemaForm from '../../hooks/useSchemaForm';
import { useResetPasswordMutation } from '../../services/api/authApi';
import useLinkSubmission from './useLinkSubmission';

export default function ResetPasswordForm({ user, token, onInvalidLink }) {
  const [resetPassword] = useResetPasswordMutation();
  const form = useSchemaForm(passwordResetSchema, { password: '' });
  const { submit, isSubmitting } = useLinkSubmission({
    form,
    token,
    sendMutation: resetPassword,
    onInvalidLink,
  });

  return (
    <>
      <ListRow
        isCompact
        leading={<Avatar name={user.displayName} />}
        title={user.displayName}
        subtitle={user.email}
      />
      <NewPasswordField form={form} name="password" onSubmit={submit} />
      <Button label="Save and sign in" isOnlineOnly isLoading={isSubmitting} onPress={submit} />
      <Text variant="caption" color="textMuted" align="center">
        This signs the account out on every other device.
      </Text>
      <DiscardGuard isDirty={form.formState.isDirty} />
    </>
  );
}
