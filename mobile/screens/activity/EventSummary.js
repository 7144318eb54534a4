import Text from '../../components/Text';

/** Captures a booking reference or an amount, so `split` returns each at an odd index. */
const REFERENCE_OR_AMOUNT_PATTERN = /(BK-\d+-\d+|SAR −?[\d,]+\.\d\d)/;

function preventLineBreaks(text) {
  return text.replaceAll('-', '\u2011').replaceAll(' ', '\u00a0');
}

/** Shows an event's summary with its reference and amounts emphasized. */
export default function EventSummary({ summary }) {
  return (
    <Text>
      {summary.split(REFERENCE_OR_AMOUNT_PATTERN).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} variant="label">
            {preventLineBreaks(part)}
          </Text>
        ),
      )}
    </Text>
  );
}
