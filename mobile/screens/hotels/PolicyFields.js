import { cancellationPolicySchema } from '@wakala/domain/schemas/common';
import { useWatch } from 'react-hook-form';
import Card from '../../components/Card';
import CardTitle from '../../components/CardTitle';
import Column from '../../components/Column';
import AmountField from '../../components/forms/AmountField';
import SwitchField from '../../components/forms/SwitchField';
import Notice from '../../components/Notice';
import PolicyNotice from './PolicyNotice';

const PREVIEW_TITLE = 'What agents will read';

/** The preview precedes the inputs, so that the keyboard does not cover it. */
export default function PolicyFields({ form }) {
  const [hasPolicy, typedPolicy] = useWatch({
    control: form.control,
    name: ['hasPolicy', 'cancellationPolicy'],
  });
  const parsedPolicy = cancellationPolicySchema
    .nullable()
    .safeParse(hasPolicy ? typedPolicy : null);

  return (
    <Card gap="none">
      <CardTitle icon="shield-check-outline" title="Cancellation policy" />
      <SwitchField
        form={form}
        name="hasPolicy"
        label="Fixed policy"
        hint="Without one, staff set each refund"
      />
      <Column gap="md">
        {parsedPolicy.success ? (
          <PolicyNotice title={PREVIEW_TITLE} policy={parsedPolicy.data} />
        ) : (
          <Notice
            title={PREVIEW_TITLE}
            message="Enter the days and the penalty below, and the wording appears here."
          />
        )}
        {hasPolicy && (
          <>
            <AmountField
              form={form}
              name="cancellationPolicy.freeUntilDaysBefore"
              label="Free until"
              unit="days before check-in"
              aria-label="Free until, in days before check-in"
              inputMode="numeric"
              nextField="cancellationPolicy.penaltyPercent"
            />
            <AmountField
              form={form}
              name="cancellationPolicy.penaltyPercent"
              label="Penalty after that"
              unit="% of the total"
              aria-label="Penalty after that, in percent"
              enterKeyHint="done"
            />
          </>
        )}
      </Column>
    </Card>
  );
}
