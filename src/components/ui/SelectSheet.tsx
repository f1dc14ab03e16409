import { Fragment, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { createStyles } from '../../hooks/createStyles';
import { BottomSheet } from './BottomSheet';
import { SearchableOptionList } from './SearchableOptionList';
import { SelectOptionRow } from './SelectOptionRow';
import type { SelectionProps, SelectOption } from './types';

/** A longer list is virtualised and gets a search field. */
const MAX_PLAIN_OPTION_COUNT = 12;

interface SelectSheetProps<Value> extends SelectionProps<Value> {
  visible: boolean;
  title: string;
  /** Also called after an option is chosen. */
  onClose: () => void;
}

export function SelectSheet<Value>({
  visible,
  title,
  options,
  value,
  onChange,
  onClose,
}: SelectSheetProps<Value>): ReactElement {
  const styles = useStyles();

  function renderOption(option: SelectOption<Value>): ReactElement {
    return (
      <SelectOptionRow
        option={option}
        selected={option.value === value}
        onPress={() => {
          onClose();
          onChange(option.value);
        }}
      />
    );
  }

  return (
    <BottomSheet visible={visible} title={title} onClose={onClose} scroll={false}>
      {options.length > MAX_PLAIN_OPTION_COUNT ? (
        <SearchableOptionList label={title} options={options} renderOption={renderOption} />
      ) : (
        <ScrollView alwaysBounceVertical={false}>
          <View role="radiogroup" aria-label={title} style={styles.options}>
            {options.map((option) => (
              <Fragment key={String(option.value)}>{renderOption(option)}</Fragment>
            ))}
          </View>
        </ScrollView>
      )}
    </BottomSheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  options: { paddingVertical: spacing.sm },
}));
