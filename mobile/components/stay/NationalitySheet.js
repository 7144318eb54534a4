import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import OptionRow from '../OptionRow';
import SearchSheet from '../sheets/SearchSheet';
import NoMatches from '../states/NoMatches';
import { listCountries, searchCountries } from './countrySearch';

export default function NationalitySheet({ value, onSelect, onClose }) {
  const [text, setText] = useState('');
  const [countries] = useState(listCountries);
  return (
    <SearchSheet
      title="Nationality"
      placeholder="Country"
      text={text}
      onChangeText={setText}
      onClose={onClose}
    >
      <FlashList
        data={searchCountries(countries, text)}
        keyExtractor={(country) => country.code}
        renderItem={({ item }) => (
          <OptionRow
            title={item.name}
            isSelected={item.code === value}
            onPress={() => onSelect(item.code)}
          />
        )}
        ListEmptyComponent={<NoMatches onClear={() => setText('')} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </SearchSheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
