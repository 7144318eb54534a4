import { useWatch } from 'react-hook-form';
import SwitchField from '../../components/forms/SwitchField';

export default function ActiveField({ form }) {
  const isActive = useWatch({ control: form.control, name: 'active' });
  const hint = isActive ? 'Agencies can see and book it' : 'Hidden from agencies, and not bookable';
  return <SwitchField form={form} name="active" label="Active" hint={hint} />;
}
