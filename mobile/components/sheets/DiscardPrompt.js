import Button from '../Button';
import Column from '../Column';
import Row from '../Row';
import Text from '../Text';

export const DISCARD_TITLE = 'Discard your changes?';

export default function DiscardPrompt({ onKeep, onDiscard }) {
  return (
    <Column gap="lg">
      <Text color="textMuted">What you entered has not been saved.</Text>
      <Row gap="md">
        <Button variant="secondary" label="Keep editing" shouldGrow onPress={onKeep} />
        <Button variant="danger" label="Discard" shouldGrow onPress={onDiscard} />
      </Row>
    </Column>
  );
}
