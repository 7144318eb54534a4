import { CURRENCY } from '@wakala/domain/money';
import Text from '../Text';
import TextField from './TextField';

/** A TextField for an amount or a percentage. Its schema parses the typed text. */
export default function AmountField({ unit = CURRENCY, ...props }) {
  const unitLabel = (
    <Text variant="label" color="textMuted">
      {unit}
    </Text>
  );
  return <TextField inputMode="decimal" autoCorrect={false} trailing={unitLabel} {...props} />;
}
