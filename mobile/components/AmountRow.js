import Column from './Column';
import Money from './Money';
import Row from './Row';
import Text from './Text';

/** One line of a price breakdown. Other props go to its Money. */
export default function AmountRow({ label, detail, isMuted, ...moneyProps }) {
  const textProps = isMuted ? { variant: 'body', color: 'textMuted' } : { variant: 'label' };
  return (
    <Row accessible gap="md" align="flex-start">
      <Column shouldGrow>
        <Text {...textProps}>{label}</Text>
        {Boolean(detail) && (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        )}
      </Column>
      <Money {...textProps} {...moneyProps} />
    </Row>
  );
}
