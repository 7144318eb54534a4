import AmountField from '../../components/forms/AmountField';
import TextField from '../../components/forms/TextField';

export default function RoomTypeFields({ form }) {
  return (
    <>
      <TextField
        form={form}
        name="name"
        label="Name"
        icon="bed-king-outline"
        autoCapitalize="words"
        autoComplete="off"
        nextField="maxOccupancy"
      />
      <TextField
        form={form}
        name="maxOccupancy"
        label="Guests per room"
        icon="account-multiple-outline"
        hint="The most it sleeps, children included"
        inputMode="numeric"
        nextField="netRatePerNight"
      />
      <AmountField
        form={form}
        name="netRatePerNight"
        label="Net rate per night"
        icon="tag-outline"
        hint="Each agency’s markup is added to this"
        enterKeyHint="done"
      />
    </>
  );
}
