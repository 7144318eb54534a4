import { useController } from 'react-hook-form';
import { Switch } from 'react-native';
import { colors } from '../../constants/theme';
import ListRow from '../ListRow';

export default function SwitchField({ form, name, label, hint }) {
  const { field } = useController({ control: form.control, name });
  const control = (
    <Switch
      aria-label={label}
      value={field.value}
      onValueChange={field.onChange}
      thumbColor={colors.surface}
      trackColor={{ false: colors.inputBorder, true: colors.brand }}
    />
  );
  return <ListRow title={label} subtitle={hint} trailing={control} />;
}
