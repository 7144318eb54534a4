import { formatCount } from '@wakala/domain/text';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

export default function StarRating({ stars, city }) {
  return (
    <Row gap="xs">
      <Row accessible role="img" aria-label={formatCount(stars, 'star')} gap="none">
        {Array.from({ length: stars }, (_, index) => (
          <Icon key={index} name="star" size={15} color="rating" />
        ))}
      </Row>
      {Boolean(city) && (
        <Text color="textMuted" numberOfLines={1}>
          · {city}
        </Text>
      )}
    </Row>
  );
}
