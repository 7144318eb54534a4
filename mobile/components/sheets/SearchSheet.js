import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import SearchField from '../SearchField';
import BottomSheet from './BottomSheet';

/** A full-height sheet with a search field above `children`, which is a list of OptionRows. */
export default function SearchSheet({ title, placeholder, text, onChangeText, onClose, children }) {
  return (
    <BottomSheet title={title} isFullHeight onClose={onClose}>
      <View style={styles.search}>
        <SearchField
          placeholder={placeholder}
          value={text}
          onChange={onChangeText}
          backgroundColor="surfaceMuted"
        />
      </View>
      {children}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: spacing.lg } });
