import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { MAX_NAME_LENGTH } from '../../../domain/limits';
import { createOpponentIndex, suggestOpponents } from '../../../domain/games/opponents';
import type { FixtureFields } from '../../../domain/schemas';
import { createStyles } from '../../hooks/createStyles';
import { useFinishedGames } from '../../hooks/data/useRecords';
import { AppText, Chip } from '../ui';
import { FormTextField } from '../ui/FormFields';

const MAX_SUGGESTION_COUNT = 8;

interface OpponentFieldProps {
  autoFocus?: boolean;
}

export function OpponentField({ autoFocus }: OpponentFieldProps): ReactElement {
  const { t } = useTranslation('live');
  const styles = useStyles();
  const { control, setValue } = useFormContext<FixtureFields>();
  const opponentIndex = createOpponentIndex(useFinishedGames());
  const typedText = useWatch({ control, name: 'opponent' });
  const [initialText] = useState(typedText);
  const isPrefilled = initialText !== '' && typedText === initialText;
  const suggestions = suggestOpponents(opponentIndex, typedText, MAX_SUGGESTION_COUNT);

  function selectOpponent(name: string): void {
    setValue('opponent', name, { shouldDirty: true, shouldValidate: true });
    Keyboard.dismiss();
  }

  return (
    <View>
      <FormTextField
        control={control}
        name="opponent"
        label={t('fields.opponent')}
        characterLimit={MAX_NAME_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="done"
      />
      {opponentIndex.size > 0 && !isPrefilled && (
        <ScrollView
          horizontal
          role="group"
          aria-label={t('fields.suggestions')}
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.suggestions}
        >
          {suggestions.map((name) => (
            <Chip key={name} label={name} onPress={() => selectOpponent(name)} />
          ))}
          {suggestions.length === 0 && (
            <AppText variant="caption" color="muted">
              {t('fields.noSuggestions')}
            </AppText>
          )}
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  // The height is constant, so the fields below stay in place during typing.
  suggestions: { alignItems: 'center', gap: spacing.sm, minHeight: sizes.field },
}));
