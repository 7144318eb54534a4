import { formatMoney } from '@wakala/domain/money';
import {
  adjustmentFormSchema,
  applyDirection,
  positiveWalletAmountSchema,
} from '@wakala/domain/schemas/wallets';
import { useWatch } from 'react-hook-form';
import AmountField from '../../../components/forms/AmountField';
import SegmentedField from '../../../components/forms/SegmentedField';
import TextField from '../../../components/forms/TextField';
import useSchemaForm from '../../../hooks/useSchemaForm';
import TransactionSheet from './TransactionSheet';

const INITIAL_VALUES = { type: 'adjustment', direction: 'add', amount: '', note: '' };
const DIRECTION_OPTIONS = [
  { value: 'add', label: 'Add' },
  { value: 'deduct', label: 'Deduct' },
];

export default function AdjustmentSheet({ agency, onClose }) {
  const form = useSchemaForm(adjustmentFormSchema, INITIAL_VALUES);
  const [direction, amountText] = useWatch({
    control: form.control,
    name: ['direction', 'amount'],
  });
  const { data: amount } = positiveWalletAmountSchema.safeParse(amountText);
  const { label: verb } = DIRECTION_OPTIONS.find(({ value }) => value === direction);

  return (
    <TransactionSheet
      title="Adjust the balance"
      submitLabel={amount ? `${verb} ${formatMoney(amount)}` : 'Post adjustment'}
      agency={agency}
      form={form}
      signedAmount={amount && applyDirection(amount, direction)}
      onClose={onClose}
    >
      <SegmentedField
        form={form}
        name="direction"
        label="Add or deduct"
        options={DIRECTION_OPTIONS}
      />
      <AmountField form={form} name="amount" label="Amount" icon="cash" nextField="note" />
      <TextField
        form={form}
        name="note"
        label="Note"
        icon="note-text-outline"
        placeholder="Why the balance changes"
        hint="The agency’s admins can read this note."
      />
    </TransactionSheet>
  );
}
