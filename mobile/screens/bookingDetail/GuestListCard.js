import { findLeadGuest } from '@wakala/domain/stay';
import { formatCount } from '@wakala/domain/text';
import { useState } from 'react';
import GuestRow from '../../components/booking/GuestRow';
import Button from '../../components/Button';
import Card from '../../components/Card';
import CardTitle from '../../components/CardTitle';
import Column from '../../components/Column';
import Text from '../../components/Text';

const COLLAPSE_THRESHOLD = 5;
const COLLAPSED_GUEST_COUNT = 3;

/** Formats as "2 adults, 1 child". */
function formatGuestCounts(guests) {
  const childCount = guests.filter((guest) => guest.type === 'child').length;
  const adultText = formatCount(guests.length - childCount, 'adult');
  return childCount > 0
    ? `${adultText}, ${formatCount(childCount, 'child', 'children')}`
    : adultText;
}

/** Lists the guests, lead guest first. A long list starts collapsed. */
export default function GuestListCard({ guests }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const leadGuest = findLeadGuest(guests);
  const orderedGuests = [leadGuest, ...guests.filter((guest) => guest !== leadGuest)];
  const canCollapse = guests.length > COLLAPSE_THRESHOLD;
  const visibleCount = canCollapse && !isExpanded ? COLLAPSED_GUEST_COUNT : guests.length;
  return (
    <Card gap="sm">
      <CardTitle icon="account-multiple-outline" title="Guests">
        <Text variant="caption" color="textMuted">
          {formatGuestCounts(guests)}
        </Text>
      </CardTitle>
      <Column gap="xs">
        {orderedGuests.slice(0, visibleCount).map((guest, index) => (
          <GuestRow key={index} accessible guest={guest} isLead={guest === leadGuest} />
        ))}
      </Column>
      {canCollapse && (
        <Button
          variant="text"
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={isExpanded ? 'Show fewer' : `Show all ${guests.length} guests`}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}
