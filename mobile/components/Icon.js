import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { colors } from '../constants/theme';

/** A decorative Material Design icon. `color` is a key of the theme's colors. */
export default function Icon({ name, size = 20, color = 'textMuted' }) {
  return <MaterialDesignIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
