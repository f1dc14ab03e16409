import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { skipDuplicates } from '../../../domain/import/duplicates';
import type { ImportPreview } from '../../../domain/import/preview';
import type { ColumnMapping, ImportedGame, SheetColumn, SkippedRow } from '../../../domain/import/types';
import { createStyles } from '../../hooks/createStyles';
import { useGames } from '../../hooks/games/useGames';
import type { Importer } from '../../hooks/transfer/useImport';
import { useRecord } from '../../hooks/data/useRecords';
import { joinFacts } from '../../utils/format';
import { describeIgnoredColumns } from '../../utils/importText';
import { Button, Notice, Screen, ScreenList, SegmentedControl } from '../ui';
import { PreviewGameRow, PreviewSkippedRow } from './PreviewRows';
import { StepHeader } from './StepHeader';

const LIST_NAMES = ['games', 'skipped'] as const;

interface ImportPreviewStepProps {
  /** Still includes the games that the player already has. */
  sheetPreview: ImportPreview;
  columns: readonly SheetColumn[];
  mapping: ColumnMapping;
  playerId: string;
  onBack: () => void;
  onImport: Importer['importGames'];
}

export function ImportPreviewStep({
  sheetPreview,
  columns,
  mapping,
  playerId,
  onBack,
  onImport,
}: ImportPreviewStepProps): ReactElement {
  const { t } = useTranslation('transfer');
  const styles = useStyles();
  const playerName = useRecord('player', playerId)?.firstName ?? '';
  const preview = skipDuplicates(sheetPreview, useGames(playerId));
  const ignoredColumns = describeIgnoredColumns(t, columns, mapping);
  const [chosenListName, setListName] = useState<(typeof LIST_NAMES)[number]>('games');
  const filledListNames = LIST_NAMES.filter((name) => preview[name].length > 0);
  const listName = filledListNames.length > 1 ? chosenListName : (filledListNames[0] ?? 'games');
  const hasGames = preview.games.length > 0;

  const listHeader = (
    <View style={styles.listHeader}>
      {!hasGames && <Notice tone="warning" title={t('preview.noGames')} message={t('preview.allSkipped')} />}
      {ignoredColumns.length > 0 && (
        <Notice
          icon="remove-circle-outline"
          title={t('preview.ignoredColumns', { count: ignoredColumns.length })}
          message={joinFacts(ignoredColumns)}
        />
      )}
      {filledListNames.length > 1 && (
        <SegmentedControl
          hideLabel
          label={t('preview.show')}
          options={filledListNames.map((value) => ({
            value,
            label: t(`preview.${value}`, { count: preview[value].length }),
          }))}
          value={listName}
          onChange={setListName}
        />
      )}
    </View>
  );

  return (
    <Screen
      scroll={false}
      header={<StepHeader title={t('preview.title')} onBack={onBack} />}
      footer={
        hasGames && (
          <Button
            label={t('import.confirm', { count: preview.games.length, name: playerName })}
            onPress={() => onImport(playerId, preview.games)}
          />
        )
      }
    >
      <ScreenList<ImportedGame | SkippedRow>
        // The rows have no controls, so a keyboard scrolls the list itself.
        tabIndex={0}
        data={preview[listName]}
        keyExtractor={(item) => String(item.line)}
        getItemType={() => listName}
        renderItem={({ item }) =>
          'reason' in item ? <PreviewSkippedRow row={item} /> : <PreviewGameRow game={item} />
        }
        ListHeaderComponent={listHeader}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { padding: spacing.md },
  listHeader: { gap: spacing.smd },
}));
