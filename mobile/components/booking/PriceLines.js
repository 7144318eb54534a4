import { formatAddOnFormula, formatRoomFormula } from '@wakala/domain/bookingText';
import { getSelectedAddOns } from '@wakala/domain/pricing';
import AmountRow from '../AmountRow';
import Column from '../Column';
import Divider from '../Divider';

/** The room line, each chosen add-on line and the add-on total of a Quote. */
export default function PriceLines({ quote }) {
  return (
    <Column gap="md">
      <AmountRow
        label={quote.roomTypeName}
        detail={formatRoomFormula(quote)}
        amount={quote.roomTotal}
      />
      {getSelectedAddOns(quote.addOns).map((addOn) => (
        <AmountRow
          key={addOn.addOnId}
          label={addOn.name}
          detail={`${formatAddOnFormula(addOn, quote)} × ${addOn.quantity}`}
          amount={addOn.lineTotal}
        />
      ))}
      <Divider />
      <AmountRow label="Add-on total" amount={quote.addOnTotal} isMuted />
    </Column>
  );
}
