import { formatAmount } from '@wakala/domain/money';
import Money from './Money';

/** A longer amount would not fit a small phone in the display size at 130% text size. */
const MAX_DISPLAY_LENGTH = '−999,999.99'.length;

/** The main figure of a card. Other props go to its Money. */
export default function HeadlineAmount({ amount, ...props }) {
  const variant = formatAmount(amount).length > MAX_DISPLAY_LENGTH ? 'title' : 'display';
  return <Money amount={amount} hasCurrency variant={variant} {...props} />;
}
