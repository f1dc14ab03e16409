import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isEditedSinceImport, listPastImports, type PastImport } from '../../../domain/import/importChanges';
import type { Game } from '../../../domain/records';
import { createStyles } from '../../hooks/createStyles';
import { useFormatters } from '../../hooks/useFormatters';
import type { Importer } from '../../hooks/transfer/useImport';
import { useFinishedGames, useRecord } from '../../hooks/data/useRecords';
import { joinFacts } from '../../utils/format';
import { AppText, BottomSheet, Button, InlineAction, Notice, Row, RowLabel, SettingsGroup } from '../ui';

interface PastImportRowProps {
  pastImport: PastImport;
  onUndo: () => void;
}

function PastImportRow({ pastImport: { playerId, importedAt, games }, onUndo }: PastImportRowProps): ReactElement {
  const { t } = useTranslation(['transfer', 'common']);
  const { formatTimestampDate } = useFormatters();
  const styles = useStyles();
  const playerName = useRecord('player', playerId)?.firstName;
  const label = joinFacts([playerName, t('gameCount', { count: games.length })]);
  const date = formatTimestampDate(importedAt);
  return (
    <Row style={styles.row}>
      <RowLabel label={label} hint={date} />
      <InlineAction
        label={t('common:actions.undo')}
        aria-label={t('undo.action', { description: joinFacts([label, date]) })}
        onPress={onUndo}
      />
    </Row>
  );
}

interface UndoChoicesProps {
  games: readonly Game[];
  onDelete: (games: readonly Game[]) => void;
}

function UndoChoices({ games, onDelete }: UndoChoicesProps): ReactElement {
  const { t } = useTranslation('transfer');
  const uneditedGames = games.filter((game) => !isEditedSinceImport(game));
  const editedCount = games.length - uneditedGames.length;
  return (
    <>
      <AppText>{t('undo.message', { count: games.length })}</AppText>
      {editedCount > 0 && <Notice tone="warning" message={t('undo.edited', { count: editedCount })} />}
      {editedCount > 0 && uneditedGames.length > 0 && (
        <Button
          variant="secondary"
          label={t('undo.keepEdited', { count: editedCount })}
          onPress={() => onDelete(uneditedGames)}
        />
      )}
      <Button variant="danger" label={t('undo.deleteAll', { count: games.length })} onPress={() => onDelete(games)} />
    </>
  );
}

interface PastImportsProps {
  onDelete: Importer['deleteGames'];
}

export function PastImports({ onDelete }: PastImportsProps): ReactElement | null {
  const { t } = useTranslation('transfer');
  const pastImports = listPastImports(useFinishedGames());
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selected = pastImports.find(({ id }) => id === selectedId);
  if (pastImports.length === 0) return null;

  return (
    <>
      <SettingsGroup label={t('undo.pastImports')}>
        {pastImports.map((pastImport) => (
          <PastImportRow key={pastImport.id} pastImport={pastImport} onUndo={() => setSelectedId(pastImport.id)} />
        ))}
      </SettingsGroup>
      <BottomSheet visible={selected !== undefined} title={t('undo.title')} onClose={() => setSelectedId(null)}>
        {selected && (
          <UndoChoices
            games={selected.games}
            onDelete={(games) => {
              setSelectedId(null);
              onDelete(selected.playerId, games);
            }}
          />
        )}
      </BottomSheet>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
}));
