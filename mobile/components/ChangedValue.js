import { isolateText } from '@wakala/domain/text';
import { StyleSheet } from 'react-native';
import Column from './Column';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

/** Shows one `{ label, oldValue, newValue }`. The new value wraps to a line of its own if it must. */
export default function ChangedValue({ label, oldValue, newValue }) {
  return (
    <Column accessible aria-label={`${label}, from ${oldValue} to ${newValue}`}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Row canWrap>
        <Text color="textMuted">{isolateText(oldValue)}</Text>
        <Row align="flex-start" style={styles.newValue}>
          <Icon name="arrow-right-thin" color="brand" />
          <Text variant="label">{isolateText(newValue)}</Text>
        </Row>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ newValue: { flexShrink: 1 } });
