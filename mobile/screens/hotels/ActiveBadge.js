import Badge from '../../components/Badge';

export default function ActiveBadge({ isActive }) {
  return isActive ? (
    <Badge label="Active" icon="check-circle" />
  ) : (
    <Badge label="Inactive" icon="pause-circle" tone="neutral" />
  );
}
