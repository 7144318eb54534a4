import Card from '../../components/Card';
import TextField from '../../components/forms/TextField';
import StarRatingField from './StarRatingField';

const PROPER_NOUN_INPUT_PROPS = {
  autoCapitalize: 'words',
  autoComplete: 'off',
  autoCorrect: false,
};

export default function HotelFields({ form }) {
  return (
    <Card>
      <TextField
        form={form}
        name="name"
        label="Name"
        icon="office-building-outline"
        nextField="city"
        {...PROPER_NOUN_INPUT_PROPS}
      />
      <TextField
        form={form}
        name="city"
        label="City"
        icon="city-variant-outline"
        nextField="address"
        {...PROPER_NOUN_INPUT_PROPS}
      />
      <TextField
        form={form}
        name="address"
        label="Street address (optional)"
        icon="map-marker-outline"
        enterKeyHint="done"
        {...PROPER_NOUN_INPUT_PROPS}
      />
      <StarRatingField form={form} />
    </Card>
  );
}
