import AmountField from '../../components/forms/AmountField';
import EmailField from '../../components/forms/EmailField';
import TextField from '../../components/forms/TextField';

export default function AgencyDetailsFields({ form }) {
  return (
    <>
      <TextField
        form={form}
        name="name"
        label="Agency name"
        icon="briefcase-outline"
        autoCapitalize="words"
        autoCorrect={false}
        nextField="contactEmail"
      />
      <EmailField form={form} name="contactEmail" label="Contact email" nextField="creditLimit" />
      <AmountField
        form={form}
        name="creditLimit"
        label="Credit limit"
        icon="credit-card-outline"
        selectTextOnFocus
        hint="How far below zero bookings may take the wallet."
      />
    </>
  );
}
