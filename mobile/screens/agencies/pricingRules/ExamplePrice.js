import { formatAmount, subtractAmounts } from '@wakala/domain/money';
import { calculateNightlyRate } from '@wakala/domain/pricing';
import { VALUE_SCHEMAS_BY_RULE_TYPE } from '@wakala/domain/schemas/pricingRules';
import { isolateText } from '@wakala/domain/text';
import Notice from '../../../components/Notice';

const EXAMPLE_ROOM_TYPE = { name: 'Example', netRatePerNight: '400.00' };

/** Shows what `roomType` sells for under a rule of `type` with the typed `valueText`. */
export default function ExamplePrice({ type, valueText, roomType = EXAMPLE_ROOM_TYPE }) {
  const { data: value } = VALUE_SCHEMAS_BY_RULE_TYPE[type].safeParse(valueText);
  if (value === undefined) {
    return (
      <Notice
        icon="calculator-variant-outline"
        title="Example price"
        message="Enter the markup to see it."
      />
    );
  }

  const { name, netRatePerNight } = roomType;
  const nightlyRate = calculateNightlyRate(netRatePerNight, { type, value });
  const markup = subtractAmounts(nightlyRate, netRatePerNight);
  return (
    <Notice
      tone="brand"
      icon="calculator-variant-outline"
      title={`The agency pays ${formatAmount(nightlyRate)} a night`}
      message={`${isolateText(name)}: ${formatAmount(netRatePerNight)} net + ${formatAmount(markup)}`}
    />
  );
}
