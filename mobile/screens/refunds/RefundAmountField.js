import { ZERO_AMOUNT, formatAmount } from '@wakala/domain/money';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import AmountField from '../../components/forms/AmountField';
import TotalRow from '../../components/TotalRow';
import { spacing } from '../../constants/theme';
import { previewRefund } from './refundForm';

/** The `refundAmount` field of `form`, followed by the amount that it credits to the wallet. */
export default function RefundAmountField({ form, limits, label, nextField }) {
  const preview = previewRefund(useWatch({ control: form.control, name: 'refundAmount' }), limits);

  function enterFullRefund() {
    form.setValue('refundAmount', formatAmount(limits.grandTotal), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <>
      <AmountField
        form={form}
        name="refundAmount"
        label={label}
        nextField={nextField}
        trailing={
          <Button
            variant="text"
            label="Refund all"
            onPress={enterFullRefund}
            style={styles.fullRefundButton}
          />
        }
      />
      <TotalRow
        label="To be credited"
        detail={preview ? `Penalty ${formatAmount(preview.penalty)}` : 'Enter the refund above'}
        amount={preview?.creditAmount ?? ZERO_AMOUNT}
        color={preview ? 'brand' : 'textMuted'}
      />
    </>
  );
}

const styles = StyleSheet.create({ fullRefundButton: { marginHorizontal: -spacing.xs } });
