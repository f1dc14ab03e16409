import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { toSearchKey } from '../../../domain/utils/text';
import { createStyles } from '../../hooks/createStyles';
import { AppText } from './AppText';
import { InputBox } from './InputBox';
import type { SelectOption } from './types';

const WINDOW_HEIGHT_RATIO = 0.7;

interface SearchableOptionListProps<Value> {
  label: string;
  options: readonly SelectOption<Value>[];
  renderOption: (option: SelectOption<Value>) => ReactElement;
}

export function SearchableOptionList<Value>({
  label,
  options,
  renderOption,
}: SearchableOptionListProps<Value>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const searchKey = toSearchKey(query);
  const matches = searchKey
    ? options.filter((option) => toSearchKey(`${option.label} ${option.description ?? ''}`).includes(searchKey))
    : options;

  return (
    <View style={[styles.container, { height: height * WINDOW_HEIGHT_RATIO }]}>
      <InputBox
        role="searchbox"
        aria-label={t('fields.search')}
        placeholder={t('fields.search')}
        inputMode="search"
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      {matches.length === 0 ? (
        <AppText color="muted" align="center" style={styles.noMatches}>
          {t('fields.noMatches')}
        </AppText>
      ) : (
        <View role="radiogroup" aria-label={label} style={styles.list}>
          <FlashList
            data={matches}
            keyExtractor={(option) => String(option.value)}
            renderItem={({ item }) => renderOption(item)}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { flexShrink: 1 },
  search: { marginHorizontal: spacing.md, marginVertical: spacing.smd },
  list: { flex: 1 },
  noMatches: { padding: spacing.lg },
}));
