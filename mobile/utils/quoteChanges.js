import { formatAddOnFormula } from '@wakala/domain/bookingText';
import { isSamePolicy } from '@wakala/domain/cancellation';
import { ZERO_AMOUNT, formatAmount, isPositiveAmount, subtractAmounts } from '@wakala/domain/money';
import { getSelectedAddOns } from '@wakala/domain/pricing';

function describeDifference(previousTotal, total) {
  const difference = subtractAmounts(total, previousTotal);
  return { difference, isIncrease: isPositiveAmount(difference) };
}

function compareRoomLines(previousQuote, quote) {
  if (previousQuote.roomTotal === quote.roomTotal) return null;
  return {
    key: 'room',
    label: quote.roomTypeName,
    detail: `${formatAmount(previousQuote.nightlyRate)} → ${formatAmount(quote.nightlyRate)} per night`,
    ...describeDifference(previousQuote.roomTotal, quote.roomTotal),
  };
}

function describeAddOnChange(previousLine, line, quote) {
  if (!line) return 'No longer offered, so it was removed';
  if (line.quantity < previousLine.quantity)
    return `No longer offered, so it is limited to ${line.quantity}`;
  return `${formatAddOnFormula(previousLine, quote)} → ${formatAddOnFormula(line, quote)}`;
}

function compareAddOnLines(previousLine, quote) {
  const line = quote.addOns.find(({ addOnId }) => addOnId === previousLine.addOnId);
  if (line?.lineTotal === previousLine.lineTotal) return null;
  return {
    key: previousLine.addOnId,
    label: previousLine.name,
    detail: describeAddOnChange(previousLine, line, quote),
    ...describeDifference(previousLine.lineTotal, line?.lineTotal ?? ZERO_AMOUNT),
  };
}

/** Compares two quotes of the same stay and quantities. Add-ons at quantity 0 do not count. */
export function compareQuotes(previousQuote, quote) {
  const changedLines = [
    compareRoomLines(previousQuote, quote),
    ...getSelectedAddOns(previousQuote.addOns).map((line) => compareAddOnLines(line, quote)),
  ].filter(Boolean);
  const hasPolicyChanged = !isSamePolicy(
    previousQuote.cancellationPolicy,
    quote.cancellationPolicy,
  );
  return {
    changedLines,
    hasPolicyChanged,
    hasChanges: changedLines.length > 0 || hasPolicyChanged,
  };
}
