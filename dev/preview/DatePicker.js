import Button from '@wakala/mobile/components/Button';
import BottomSheet from '@wakala/mobile/components/sheets/BottomSheet';
import { useState } from 'react';

const INPUT_STYLE = { padding: 16, fontSize: 16 };

function DateSheet({ date, minimumDate, onConfirm, onCancel }) {
  const [value, setValue] = useState(date);
  const footer = <Button label="Set date" isDisabled={!value} onPress={() => onConfirm(value)} />;
  return (
    <BottomSheet title="Choose a date" footer={footer} onClose={onCancel}>
      <input
        type="date"
        aria-label="Date"
        min={minimumDate}
        value={value}
        onChange={(event) => setValue(event.target.value)}
        style={INPUT_STYLE}
      />
    </BottomSheet>
  );
}

export default function DatePicker({ isVisible, ...props }) {
  return isVisible ? <DateSheet {...props} /> : null;
}
