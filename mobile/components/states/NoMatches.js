import Button from '../Button';
import StateMessage from './StateMessage';

export default function NoMatches({ onClear }) {
  return (
    <StateMessage
      icon="magnify"
      tone="neutral"
      title="No matches"
      message="Check the spelling, or try fewer filters."
    >
      <Button variant="secondary" label="Clear filters" onPress={onClear} />
    </StateMessage>
  );
}
