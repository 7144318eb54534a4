import { useNavigation } from '@react-navigation/native';
import { formatDate } from '@wakala/domain/dates';
import Avatar from '../../components/Avatar';
import IconCircle from '../../components/IconCircle';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';

/** What My Agency shows below the wallet to a user who cannot view transactions. */
export default function AgencyProfile({ agency }) {
  const navigation = useNavigation();
  return (
    <>
      <ListCard>
        <ListRow
          leading={<Avatar name={agency.name} />}
          title={agency.name}
          subtitle={`Partner since ${formatDate(agency.createdAt, 'MMMM yyyy')}`}
        />
        <ListRow
          leading={<IconCircle icon="email-outline" />}
          title={agency.contactEmail}
          subtitle="Contact email"
        />
      </ListCard>
      <ListCard>
        <ListRow
          leading={<IconCircle icon="calendar-check-outline" />}
          title="View bookings"
          subtitle="Each one shows its debit and refund"
          onPress={() => navigation.navigate('Bookings', { filter: {} })}
        />
        {agency.status === 'active' && (
          <ListRow
            leading={<IconCircle icon="bed-king-outline" />}
            title="Book a hotel"
            subtitle="Confirming a booking debits this wallet"
            onPress={() => navigation.navigate('Hotels')}
          />
        )}
      </ListCard>
      <Notice
        title="Need more funds?"
        message="Ask your agency admin to arrange a top-up with the company’s finance team."
      />
    </>
  );
}
