import { ROLE_LABELS } from '@wakala/domain/labels';
import { inviteAcceptanceSchema } from '@wakala/domain/schemas/auth';
import Button from '../../components/Button';
import DiscardGuard from '../../components/forms/DiscardGuard';
import NewPasswordField from '../../components/forms/NewPasswordField';
import TextField from '../../components/forms/TextField';
import IconCircle from '../../components/IconCircle';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';
import useSchemaForm from '../../hooks/useSchemaForm';
import { useAcceptInviteMutation } from '../../services/api/authApi';
import SingleSignOn from './SingleSignOn';
import useLinkSubmission from './useLinkSubmission';

export default function AcceptInviteForm({ invite, onInvalidLink }) {
  const [acceptInvite] = useAcceptInviteMutation();
  const form = useSchemaForm(inviteAcceptanceSchema, { displayName: '', password: '' });
  const { submit, isSubmitting } = useLinkSubmission({
    form,
    token: invite.token,
    sendMutation: acceptInvite,
    onInvalidLink,
  });

  return (
    <>
      <ListRow
        isCompact
        leading={<IconCircle icon="briefcase-outline" />}
        title={invite.agencyName ?? 'Company staff'}
        subtitle={invite.email}
      >
        <Text
          variant="caption"
          weight="semibold"
          color="brand"
        >{`Your role: ${ROLE_LABELS[invite.role]}`}</Text>
      </ListRow>
      <TextField
        form={form}
        name="displayName"
        label="Your name"
        icon="account-outline"
        autoCapitalize="words"
        autoComplete="name"
        nextField="password"
      />
      <NewPasswordField form={form} name="password" label="Choose a password" onSubmit={submit} />
      <Button label="Accept invite" isOnlineOnly isLoading={isSubmitting} onPress={submit} />
      <SingleSignOn invite={invite} />
      <DiscardGuard isDirty={form.formState.isDirty} />
    </>
  );
}
