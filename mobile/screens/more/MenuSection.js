import Column from '../../components/Column';
import ListCard from '../../components/ListCard';
import Text from '../../components/Text';

export default function MenuSection({ title, children }) {
  return (
    <Column gap="sm">
      <Text variant="caption" color="textMuted" role="heading">
        {title}
      </Text>
      <ListCard>{children}</ListCard>
    </Column>
  );
}
