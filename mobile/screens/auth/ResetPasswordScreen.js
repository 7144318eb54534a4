import { useGetPasswordResetQuery } from '../../services/api/authApi';
import LinkLayout from './LinkLayout';
import ResetPasswordForm from './ResetPasswordForm';

export default function ResetPasswordScreen({ route }) {
  const { token } = route.params;
  const query = useGetPasswordResetQuery(token);
  return (
    <LinkLayout title="Reset your password" query={query}>
      {(user) => <ResetPasswordForm user={user} token={token} onInvalidLink={query.refetch} />}
    </LinkLayout>
  );
}
