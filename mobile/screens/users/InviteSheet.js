import { INVITE_LIFETIME_DAYS } from '@wakala/domain/accountLinks';
import { ROLE_LABELS } from '@wakala/domain/labels';
import { AGENCY_ROLES, ROLES } from '@wakala/domain/permissions';
import { inviteSchema } from '@wakala/domain/schemas/users';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import AgencyField from '../../components/forms/AgencyField';
import EmailField from '../../components/forms/EmailField';
import FormSheet from '../../components/forms/FormSheet';
import SelectField from '../../components/forms/SelectField';
import Notice from '../../components/Notice';
import { ROLE_DESCRIPTIONS } from '../../constants/roles';
import useCurrentUser from '../../hooks/useCurrentUser';
import useSchemaForm from '../../hooks/useSchemaForm';
import useSubmission from '../../hooks/useSubmission';
import { useGetAgencyQuery } from '../../services/api/agenciesApi';
import { useCreateInviteMutation } from '../../services/api/usersApi';
import { describeFailure } from '../../utils/failures';
import InviteLinkSheet from './InviteLinkSheet';

/** The agency field keeps its value while a staff role hides it. */
function omitUnusedAgency({ agencyId, ...values }) {
  return AGENCY_ROLES.includes(values.role) ? { ...values, agencyId } : values;
}

const inviteFormSchema = z.preprocess(omitUnusedAgency, inviteSchema);

/** Without `agencyId`, it offers every role, and asks for the agency of an agency role. */
export default function InviteSheet({ agencyId = '', openSheet, onClose }) {
  const [createInvite] = useCreateInviteMutation();
  const { currentData: agency } = useGetAgencyQuery(agencyId, { skip: !agencyId });
  const isSuspended = agency?.status === 'suspended';
  const defaultRole = useCurrentUser().role === 'agencyAdmin' ? 'agencyAgent' : '';
  const form = useSchemaForm(inviteFormSchema, { email: '', role: defaultRole, agencyId });
  const role = useWatch({ control: form.control, name: 'role' });
  const roles = agencyId ? AGENCY_ROLES : ROLES;
  const submission = useSubmission({
    form,
    sendRequest: (values) => createInvite(values).unwrap(),
    onSuccess: (invite) => openSheet(InviteLinkSheet, { invite }),
    failureHandlers: {
      EMAIL_IN_USE: (failure) =>
        form.setError('email', { message: describeFailure(failure).title }),
    },
  });

  return (
    <FormSheet
      title="Invite a user"
      form={form}
      submission={submission}
      submitLabel="Invite"
      isSubmitDisabled={isSuspended}
      onClose={onClose}
    >
      {isSuspended && <Notice tone="warning" {...describeFailure({ code: 'AGENCY_SUSPENDED' })} />}
      <EmailField form={form} name="email" label="Email" enterKeyHint="done" />
      <SelectField
        form={form}
        name="role"
        label="Role"
        icon="shield-account-outline"
        options={roles.map((value) => ({ value, label: ROLE_LABELS[value] }))}
      />
      {!agencyId && AGENCY_ROLES.includes(role) && <AgencyField form={form} />}
      <Notice
        title={ROLE_DESCRIPTIONS[role]}
        message={`You get a link to share. It works for ${INVITE_LIFETIME_DAYS} days.`}
      />
    </FormSheet>
  );
}
