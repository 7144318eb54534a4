import { useNavigation } from '@react-navigation/native';
import IconButton from './IconButton';

export default function BackButton() {
  const navigation = useNavigation();
  return (
    <IconButton icon="chevron-left" label="Back" variant="header" onPress={navigation.goBack} />
  );
}
