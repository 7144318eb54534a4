import FieldMessage from '../../components/forms/FieldMessage';

export default function SnapshotHint() {
  return <FieldMessage hint="Changes here do not affect confirmed bookings." />;
}
