import { useGetInviteQuery } from '../../services/api/authApi';
import AcceptInviteForm from './AcceptInviteForm';
import LinkLayout from './LinkLayout';

export default function AcceptInviteScreen({ route }) {
  const { token } = route.params;
  // A refetch on the return from single sign-on could find the invite accepted, and say so.
  const query = useGetInviteQuery(token, { refetchOnFocus: false });
  return (
    <LinkLayout title="Accept your invite" query={query}>
      {(invite) => <AcceptInviteForm invite={{ ...invite, token }} onInvalidLink={query.refetch} />}
    </LinkLayout>
  );
}
