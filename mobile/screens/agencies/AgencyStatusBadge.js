import Badge from '../../components/Badge';

const APPEARANCES = {
  active: { label: 'Active', icon: 'check-circle', tone: 'brand' },
  suspended: { label: 'Suspended', icon: 'pause-circle', tone: 'danger' },
};

export default function AgencyStatusBadge({ status }) {
  return <Badge {...APPEARANCES[status]} />;
}
