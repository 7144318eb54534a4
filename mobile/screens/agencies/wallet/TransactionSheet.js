import FormSheet from '../../../components/forms/FormSheet';
import Notice from '../../../components/Notice';
import BalancePreview from './BalancePreview';
import useWalletSubmission from './useWalletSubmission';

/**
 * The sheet of a top-up or an adjustment. `children` are the fields of `form`, and `signedAmount`
 * is their effect on the balance, or undefined while the typed amount is invalid.
 */
export default function TransactionSheet({
  agency,
  form,
  signedAmount,
  onClose,
  children,
  ...sheetProps
}) {
  const { submission, summaryQuery, canSubmit, isOutcomeUnknown } = useWalletSubmission({
    agencyId: agency.id,
    form,
    onPosted: onClose,
  });

  return (
    <FormSheet
      form={form}
      submission={submission}
      isSubmitDisabled={!canSubmit}
      onClose={onClose}
      {...sheetProps}
    >
      {isOutcomeUnknown && (
        <Notice
          tone="warning"
          icon="help-circle-outline"
          title="This may already have gone through"
          message="Try again here. It will not be posted twice."
        />
      )}
      {children}
      <BalancePreview
        agencyName={agency.name}
        summaryQuery={summaryQuery}
        signedAmount={signedAmount}
      />
    </FormSheet>
  );
}
