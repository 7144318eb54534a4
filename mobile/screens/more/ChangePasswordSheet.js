import { passwordChangeSchema } from '@wakala/domain/schemas/auth';
import FormSheet from '../../components/forms/FormSheet';
import NewPasswordField from '../../components/forms/NewPasswordField';
import PasswordField from '../../components/forms/PasswordField';
import Notice from '../../components/Notice';
import useSchemaForm from '../../hooks/useSchemaForm';
import useSubmission from '../../hooks/useSubmission';
import useToast from '../../hooks/useToast';
import { useChangePasswordMutation } from '../../services/api/authApi';

export default function ChangePasswordSheet({ onClose }) {
  const toast = useToast();
  const [changePassword] = useChangePasswordMutation();
  const form = useSchemaForm(passwordChangeSchema, { currentPassword: '', newPassword: '' });
  const submission = useSubmission({
    form,
    sendRequest: (values) => changePassword(values).unwrap(),
    onSuccess() {
      onClose();
      toast.showSuccess('Password changed');
    },
  });

  return (
    <FormSheet
      title="Change password"
      form={form}
      submission={submission}
      submitLabel="Save password"
      onClose={onClose}
    >
      <PasswordField
        form={form}
        name="currentPassword"
        label="Current password"
        autoComplete="current-password"
        nextField="newPassword"
      />
      <NewPasswordField form={form} name="newPassword" onSubmit={submission.submit} />
      <Notice message="You stay signed in here, and are signed out on every other device." />
    </FormSheet>
  );
}
