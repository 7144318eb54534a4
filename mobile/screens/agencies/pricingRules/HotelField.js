import { formatRuleScope } from '@wakala/domain/pricingRuleText';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import PressableField from '../../../components/forms/PressableField';
import HotelSearchSheet from './HotelSearchSheet';

/** Sets the form's `hotelId`, and its `hotelName`, which is displayed but not submitted. */
export default function HotelField({ form }) {
  const { field: idField } = useController({ control: form.control, name: 'hotelId' });
  const { field: nameField } = useController({ control: form.control, name: 'hotelName' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectHotel({ hotelId, hotelName }) {
    setIsSheetOpen(false);
    idField.onChange(hotelId);
    nameField.onChange(hotelName);
  }

  return (
    <>
      <PressableField
        label="Hotel"
        icon="bed-king-outline"
        valueText={formatRuleScope({ hotelName: nameField.value })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <HotelSearchSheet
          hotelId={idField.value}
          onSelect={selectHotel}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
