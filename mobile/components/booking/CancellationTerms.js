import { describeCancellationTerms } from '@wakala/domain/bookingText';
import useCurrentUser from '../../hooks/useCurrentUser';
import Column from '../Column';
import Icon from '../Icon';
import Row from '../Row';
import Text from '../Text';

const APPEARANCES = {
  free: { icon: 'shield-check-outline', color: 'brand' },
  penalty: { icon: 'shield-alert-outline', color: 'warning' },
  manual: { icon: 'shield-account-outline', color: 'info' },
};

/** `booking` has `checkIn`, `grandTotal`, `cancellationPolicy` and `freeCancellationDeadline`. */
export default function CancellationTerms({ booking }) {
  const { kind, title, detail } = describeCancellationTerms(booking, useCurrentUser());
  const { icon, color } = APPEARANCES[kind];
  return (
    <Row accessible gap="xs" align="flex-start">
      <Icon name={icon} color={color} />
      <Column shouldGrow>
        <Text variant="caption" color={color}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      </Column>
    </Row>
  );
}
