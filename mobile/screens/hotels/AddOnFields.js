import { formatAddOnFormula } from '@wakala/domain/bookingText';
import { UNIT_BASIS_LABELS } from '@wakala/domain/labels';
import { formatMoney } from '@wakala/domain/money';
import { UNIT_BASES, calculateLineTotal, countStayUnits } from '@wakala/domain/pricing';
import { addOnSchema } from '@wakala/domain/schemas/hotels';
import { useController, useWatch } from 'react-hook-form';
import Column from '../../components/Column';
import AmountField from '../../components/forms/AmountField';
import FieldMessage from '../../components/forms/FieldMessage';
import TextField from '../../components/forms/TextField';
import Notice from '../../components/Notice';
import OptionRow from '../../components/OptionRow';

const UNIT_BASIS_DESCRIPTIONS = {
  perNight: 'For every room and night, like an extra bed',
  perStay: 'Once for the booking, like an airport transfer',
  perPersonNight: 'For every guest and night, like breakfast',
};
const EXAMPLE_STAY = { guestCount: 4, rooms: 2, nights: 3 };
const priceSchema = addOnSchema.pick({ unitPrice: true, unitBasis: true });

/** Returns the `title` and `message` that show what EXAMPLE_STAY pays for a quantity of 1. */
function describeExample({ unitPrice, unitBasis }) {
  const stayUnits = countStayUnits(unitBasis, EXAMPLE_STAY);
  return {
    title: `Example: ${formatMoney(calculateLineTotal({ unitPrice, stayUnits }, 1))}`,
    message: formatAddOnFormula({ unitPrice, unitBasis }, EXAMPLE_STAY),
  };
}

export default function AddOnFields({ form }) {
  const { field, fieldState } = useController({ control: form.control, name: 'unitBasis' });
  const { data: price } = priceSchema.safeParse(useWatch({ control: form.control }));
  return (
    <>
      <TextField
        form={form}
        name="name"
        label="Name"
        icon="room-service-outline"
        autoComplete="off"
        nextField="unitPrice"
      />
      <AmountField
        form={form}
        name="unitPrice"
        label="Price"
        icon="tag-outline"
        hint="Agencies pay this price, with no markup"
        enterKeyHint="done"
      />
      <Column role="radiogroup" aria-label="How it is charged">
        {UNIT_BASES.map((unitBasis) => (
          <OptionRow
            key={unitBasis}
            isCompact
            title={UNIT_BASIS_LABELS[unitBasis]}
            subtitle={UNIT_BASIS_DESCRIPTIONS[unitBasis]}
            isSelected={unitBasis === field.value}
            onPress={() => field.onChange(unitBasis)}
          />
        ))}
        <FieldMessage error={fieldState.error?.message} />
      </Column>
      {price && <Notice icon="calculator-variant-outline" {...describeExample(price)} />}
    </>
  );
}
