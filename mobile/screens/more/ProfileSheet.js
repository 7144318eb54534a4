import { ROLE_LABELS } from '@wakala/domain/labels';
import { profileUpdateSchema } from '@wakala/domain/schemas/auth';
import FormSheet from '../../components/forms/FormSheet';
import TextField from '../../components/forms/TextField';
import IconCircle from '../../components/IconCircle';
import ListRow from '../../components/ListRow';
import { ROLE_DESCRIPTIONS } from '../../constants/roles';
import useCurrentUser from '../../hooks/useCurrentUser';
import useSchemaForm from '../../hooks/useSchemaForm';
import useSubmission from '../../hooks/useSubmission';
import useToast from '../../hooks/useToast';
import { useUpdateProfileMutation } from '../../services/api/authApi';

export default function ProfileSheet({ onClose }) {
  const { displayName, email, role } = useCurrentUser();
  const toast = useToast();
  const [updateProfile] = useUpdateProfileMutation();
  const form = useSchemaForm(profileUpdateSchema, { displayName });
  const submission = useSubmission({
    form,
    sendRequest: (values) => updateProfile(values).unwrap(),
    onSuccess() {
      onClose();
      toast.showSuccess('Name saved');
    },
  });

  return (
    <FormSheet
      title="Your profile"
      form={form}
      submission={submission}
      submitLabel="Save name"
      isSubmitDisabled={!form.formState.isDirty}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="displayName"
        label="Your name"
        hint="Shown in booking histories and the activity feed."
        icon="account-outline"
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
      />
      <ListRow
        isCompact
        leading={<IconCircle icon="email-outline" tone="neutral" />}
        title={email}
        subtitle="You sign in with this email"
      />
      <ListRow
        isCompact
        leading={<IconCircle icon="shield-account-outline" tone="neutral" />}
        title={ROLE_LABELS[role]}
        subtitle={ROLE_DESCRIPTIONS[role]}
      />
    </FormSheet>
  );
}
