import Icon from './Icon';
import ListRow from './ListRow';

/** A ListRow that is one option of a single choice. */
export default function OptionRow({ isSelected, trailing = false, ...props }) {
  const icon = (
    <Icon
      name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
      color={isSelected ? 'brand' : 'textMuted'}
    />
  );
  return (
    <ListRow role="radio" aria-checked={isSelected} leading={icon} trailing={trailing} {...props} />
  );
}
