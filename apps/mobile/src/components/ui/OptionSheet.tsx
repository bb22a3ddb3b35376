import { spacing } from '@tiltwatch/design-tokens';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Divider } from './Divider';
import { Field } from './Field';
import { filterOptions, type Option, type OptionValue } from './options';
import { Row } from './Row';
import { SelectionMark } from './SelectionMark';
import { Sheet } from './Sheet';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

interface OptionListProps<Value extends OptionValue> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onSelect: (value: Value) => void;
}

interface OptionSheetProps<Value extends OptionValue> extends OptionListProps<Value> {
  visible: boolean;
  /** Also called after `onSelect`. */
  onClose: () => void;
}

export function OptionSheet<Value extends OptionValue>({
  visible,
  onClose,
  onSelect,
  ...listProps
}: OptionSheetProps<Value>) {
  function selectOption(value: Value) {
    onSelect(value);
    onClose();
  }

  return (
    <Sheet visible={visible} title={listProps.title} onClose={onClose} scrollable={false}>
      <OptionList {...listProps} onSelect={selectOption} />
    </Sheet>
  );
}

/** Mounted only while the sheet is open, so each opening starts with an empty query. */
function OptionList<Value extends OptionValue>({
  title,
  options,
  value,
  onSelect,
}: OptionListProps<Value>) {
  const { t } = useTranslation('ui');
  const [query, setQuery] = useState('');
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;

  return (
    <>
      {isSearchable && (
        <View style={styles.search}>
          <Field
            search
            label={t('search')}
            value={query}
            onChangeText={setQuery}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
          />
        </View>
      )}
      <FlatList
        role="radiogroup"
        aria-label={title}
        data={isSearchable ? filterOptions(options, query) : options}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => (
          <Row
            role="radio"
            aria-checked={item.value === value}
            title={item.label}
            subtitle={item.description}
            trailing={<SelectionMark selected={item.value === value} />}
            onPress={() => onSelect(item.value)}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <AppText tone="secondary" centered style={styles.empty}>
            {t('noMatches')}
          </AppText>
        }
        keyboardShouldPersistTaps="handled"
        style={isSearchable && styles.searchableList}
        contentContainerStyle={styles.listContent}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  // A constant height keeps the search field still while the results change.
  searchableList: { height: 420 },
  listContent: { paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
  empty: { padding: spacing.xxl },
});
