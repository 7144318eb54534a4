import { formatMoney } from '@wakala/domain/money';
import { positiveWalletAmountSchema, topUpSchema } from '@wakala/domain/schemas/wallets';
import { useWatch } from 'react-hook-form';
import AmountField from '../../../components/forms/AmountField';
import TextField from '../../../components/forms/TextField';
import useSchemaForm from '../../../hooks/useSchemaForm';
import TransactionSheet from './TransactionSheet';

export default function TopUpSheet({ agency, onClose }) {
  const form = useSchemaForm(topUpSchema, { type: 'topup', amount: '', note: '' });
  const amountText = useWatch({ control: form.control, name: 'amount' });
  const { data: amount } = positiveWalletAmountSchema.safeParse(amountText);

  return (
    <TransactionSheet
      title="Top up the wallet"
      submitLabel={amount ? `Top up ${formatMoney(amount)}` : 'Post top-up'}
      agency={agency}
      form={form}
      signedAmount={amount}
      onClose={onClose}
    >
      <AmountField form={form} name="amount" label="Amount" icon="cash" nextField="note" />
      <TextField
        form={form}
        name="note"
        label="Note (optional)"
        icon="note-text-outline"
        placeholder="Bank transfer reference"
        hint="The agency’s admins can read this note."
      />
    </TransactionSheet>
  );
}
