import IconCircle from './IconCircle';
import ListRow from './ListRow';

/** A row that opens a screen or a sheet. */
export default function MenuRow({ icon, tone, title, subtitle, onPress }) {
  return (
    <ListRow
      aria-label={title}
      accessibilityHint={subtitle}
      leading={<IconCircle icon={icon} tone={tone} />}
      title={title}
      subtitle={subtitle}
      onPress={onPress}
    />
  );
}
