import Text from '../Text';

/** The error under a field, or else its hint. */
export default function FieldMessage({ error, hint }) {
  if (error) {
    return (
      <Text variant="caption" color="danger" role="alert" aria-live="polite">
        {error}
      </Text>
    );
  }
  return hint ? (
    <Text variant="caption" color="textMuted">
      {hint}
    </Text>
  ) : null;
}
