import AdviceSheet from '../../components/sheets/AdviceSheet';

const TOPICS = [
  {
    icon: 'calendar-check-outline',
    title: 'A booking or a hotel',
    subtitle: 'Ask the reservations team, and quote the booking’s reference',
  },
  {
    icon: 'wallet-outline',
    title: 'A top-up or a refund',
    subtitle: 'Ask the finance team, and name the agency',
  },
  {
    icon: 'shield-account-outline',
    title: 'Your role or password',
    subtitle: 'Ask your administrator',
  },
];

export default function HelpSheet({ onClose }) {
  return (
    <AdviceSheet
      title="Help"
      message="Support is handled through the company’s own channels. Use the phone number, email or chat that you normally use to reach the company."
      items={TOPICS}
      onClose={onClose}
    />
  );
}
