import { ROLE_LABELS } from '@wakala/domain/labels';
import { getAssignableRoles } from '@wakala/domain/roles';
import { userUpdateSchema } from '@wakala/domain/schemas/users';
import { isolateText } from '@wakala/domain/text';
import { useController } from 'react-hook-form';
import Column from '../../components/Column';
import FormSheet from '../../components/forms/FormSheet';
import OptionRow from '../../components/OptionRow';
import Text from '../../components/Text';
import { ROLE_DESCRIPTIONS } from '../../constants/roles';
import useSchemaForm from '../../hooks/useSchemaForm';
import useSubmission from '../../hooks/useSubmission';
import useToast from '../../hooks/useToast';
import { useUpdateUserMutation } from '../../services/api/usersApi';
import IssuedLinksNotice from './IssuedLinksNotice';

export default function ChangeRoleSheet({ user, onClose }) {
  const toast = useToast();
  const [updateUser] = useUpdateUserMutation();
  const form = useSchemaForm(userUpdateSchema, { role: user.role });
  const { field } = useController({ control: form.control, name: 'role' });
  const name = isolateText(user.displayName);
  const submission = useSubmission({
    form,
    sendRequest: ({ role }) => updateUser({ userId: user.id, role }).unwrap(),
    onSuccess({ role }) {
      onClose();
      toast.showSuccess('Role changed', `${name} now has the ${ROLE_LABELS[role]} role.`);
    },
  });

  return (
    <FormSheet
      title="Change role"
      form={form}
      submission={submission}
      submitLabel="Save role"
      isSubmitDisabled={field.value === user.role}
      onClose={onClose}
    >
      <Text color="textMuted">{`The new role applies to ${name} at once.`}</Text>
      <Column role="radiogroup" aria-label="Role">
        {getAssignableRoles(user.agencyId).map((role) => (
          <OptionRow
            key={role}
            title={ROLE_LABELS[role]}
            subtitle={ROLE_DESCRIPTIONS[role]}
            isSelected={role === field.value}
            onPress={() => field.onChange(role)}
          />
        ))}
      </Column>
      <IssuedLinksNotice user={user} />
    </FormSheet>
  );
}
