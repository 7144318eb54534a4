import { STAR_RATINGS } from '@wakala/domain/schemas/hotels';
import { formatCount } from '@wakala/domain/text';
import { useImperativeHandle } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import Column from '../../components/Column';
import FieldMessage from '../../components/forms/FieldMessage';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { sizes } from '../../constants/theme';

export default function StarRatingField({ form }) {
  const { field, fieldState } = useController({ control: form.control, name: 'stars' });
  // The form focuses its first invalid field. Closing the keyboard uncovers this field's error.
  useImperativeHandle(field.ref, () => ({ focus: () => Keyboard.dismiss() }));

  return (
    <Column>
      <Row justify="space-between" canWrap>
        <Text variant="label">Stars</Text>
        <Row role="radiogroup" aria-label="Stars" gap="none">
          {STAR_RATINGS.map((stars) => (
            <Touchable
              key={stars}
              role="radio"
              aria-label={formatCount(stars, 'star')}
              aria-checked={stars === field.value}
              onPress={() => field.onChange(stars)}
              style={styles.target}
            >
              {stars <= field.value ? (
                <Icon name="star" size={30} color="rating" />
              ) : (
                <Icon name="star-outline" size={30} color="textDisabled" />
              )}
            </Touchable>
          ))}
        </Row>
      </Row>
      <FieldMessage error={fieldState.error?.message} />
    </Column>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
