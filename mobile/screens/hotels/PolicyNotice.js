import { describePolicy } from '@wakala/domain/bookingText';
import Notice from '../../components/Notice';

export default function PolicyNotice({ title, policy }) {
  return (
    <Notice
      tone={policy ? 'brand' : 'info'}
      icon={policy ? 'shield-check-outline' : 'shield-account-outline'}
      title={title}
      message={describePolicy(policy)}
    />
  );
}
