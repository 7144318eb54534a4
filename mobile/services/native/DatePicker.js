import { formatIsoDate } from '@wakala/domain/dates';
import { parseISO } from 'date-fns/parseISO';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { colors } from '../../constants/theme';

/** The system date dialog. All dates are "YYYY-MM-DD" strings. */
export default function DatePicker({ isVisible, date, minimumDate, onConfirm, onCancel }) {
  return (
    <DateTimePickerModal
      isVisible={isVisible}
      mode="date"
      // Without a locale, iOS shows the Hijri calendar on phones set to Saudi Arabia.
      locale="en_GB"
      date={parseISO(date)}
      minimumDate={minimumDate ? parseISO(minimumDate) : undefined}
      buttonTextColorIOS={colors.brand}
      onConfirm={(pickedDate) => onConfirm(formatIsoDate(pickedDate))}
      onCancel={onCancel}
    />
  );
}
