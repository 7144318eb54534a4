import Icon from '../Icon';
import Text from '../Text';
import FieldBox from './FieldBox';

/** The look of a field whose value is chosen instead of typed. */
export default function ChoiceBox({ valueText, placeholder = 'Choose', ...props }) {
  return (
    <FieldBox trailing={<Icon name="chevron-down" />} {...props}>
      <Text variant="input" color={valueText ? 'text' : 'textMuted'}>
        {valueText || placeholder}
      </Text>
    </FieldBox>
  );
}
