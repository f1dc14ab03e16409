import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_CAPTION_LENGTH } from '../../../domain/limits';
import { EVENT_TYPES, type MediaFields } from '../../../domain/schemas';
import { useGames } from '../../hooks/games/useGames';
import { useFormatters } from '../../hooks/useFormatters';
import { usePlayers } from '../../hooks/data/useRecords';
import { SelectField } from '../ui';
import { FormDateField, FormNumberField, FormSegmentedControl, FormTextField } from '../ui/FormFields';

interface MediaDetailsFieldsProps {
  form: UseFormReturn<MediaFields>;
  /** A minute belongs to one item, so a form for several files has no such field. */
  hasMinuteField?: boolean;
}

export function MediaDetailsFields({ form, hasMinuteField = false }: MediaDetailsFieldsProps): ReactElement {
  const { t } = useTranslation('media');
  const { formatMediumDate } = useFormatters();
  const { control, setValue } = form;
  const [playerId, gameId, date] = useWatch({ control, name: ['playerId', 'gameId', 'date'] });
  const playerOptions = usePlayers().map((player) => ({ value: player.id, label: player.firstName }));
  const gameOptions = useGames()
    .filter((game) => game.id === gameId || (game.playerId === playerId && game.date === date))
    .map((game) => ({ value: game.id, label: game.opponent, description: formatMediumDate(game.date) }));

  function selectGame(selectedId: string | null): void {
    if (selectedId !== gameId) setValue('minute', null, { shouldDirty: true });
    setValue('gameId', selectedId, { shouldDirty: true });
  }

  function selectPlayer(selectedId: string | null): void {
    if (selectedId !== playerId) selectGame(null);
    setValue('playerId', selectedId, { shouldDirty: true });
  }

  return (
    <>
      <FormSegmentedControl
        control={control}
        name="eventType"
        label={t('filter.label')}
        options={EVENT_TYPES.map((value) => ({ value, label: t(`eventTypes.${value}`) }))}
      />
      <FormDateField control={control} name="date" label={t('form.date')} />
      <SelectField
        label={t('form.player')}
        options={[{ value: null, label: t('form.noPlayer') }, ...playerOptions]}
        value={playerId}
        onChange={selectPlayer}
      />
      {gameOptions.length > 0 && (
        <SelectField
          label={t('form.game')}
          options={[{ value: null, label: t('form.noGame') }, ...gameOptions]}
          value={gameId}
          onChange={selectGame}
        />
      )}
      {hasMinuteField && gameId !== null && (
        <FormNumberField control={control} name="minute" label={t('form.minute')} hint={t('form.minuteHint')} />
      )}
      <FormTextField
        control={control}
        name="caption"
        label={t('form.caption')}
        characterLimit={MAX_CAPTION_LENGTH}
        multiline
      />
    </>
  );
}
