import Column from './Column';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

/** `children` are shown at the trailing edge. */
export default function CardTitle({ icon, title, children }) {
  return (
    <Row>
      {icon && <Icon name={icon} color="brand" />}
      <Column shouldGrow>
        <Text variant="subtitle" role="heading">
          {title}
        </Text>
      </Column>
      {children}
    </Row>
  );
}
