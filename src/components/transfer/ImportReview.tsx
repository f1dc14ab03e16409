import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toCalendarDate } from '../../../domain/utils/calendarDate';
import { findMissingFields, guessMapping } from '../../../domain/import/columnMapping';
import { findOpenQuestions } from '../../../domain/import/questions';
import { INITIAL_DEFAULTS, type ImportSettings, type Sheet } from '../../../domain/import/types';
import { useFieldLabel } from '../../hooks/transfer/useFieldLabel';
import { useConfirm } from '../../hooks/useConfirm';
import type { Importer } from '../../hooks/transfer/useImport';
import { useImportPreview } from '../../hooks/transfer/useImportPreview';
import { useInitialPlayerId, usePlayerOptions } from '../../hooks/players/usePlayerOptions';
import type { PickedSheet } from '../../services/transfer/pickSheet';
import { AppText, Button, Notice, Screen, SelectField } from '../ui';
import { ColumnList } from './ColumnList';
import { DefaultInputs, validateDefaultMinutes } from './DefaultInputs';
import { ImportPreviewStep } from './ImportPreviewStep';
import { QuestionList } from './QuestionList';
import { StepHeader } from './StepHeader';

interface ImportReviewProps {
  pickedSheet: PickedSheet;
  onClose: () => void;
  onImport: Importer['importGames'];
}

function createInitialSettings({ columns }: Sheet): ImportSettings {
  return { mapping: guessMapping(columns), answers: {}, defaults: INITIAL_DEFAULTS, today: toCalendarDate(new Date()) };
}

/** The two steps between choosing a file and saving its games: the questions and columns, then the preview. */
export function ImportReview({ pickedSheet, onClose, onImport }: ImportReviewProps): ReactElement {
  const { t } = useTranslation(['transfer', 'common']);
  const confirm = useConfirm();
  const getFieldLabel = useFieldLabel();
  const playerOptions = usePlayerOptions();
  const { sheet, fileName } = pickedSheet;
  const [chosenPlayerId, setChosenPlayerId] = useState<string>();
  const playerId = useInitialPlayerId(chosenPlayerId) ?? '';
  const [initialSettings] = useState(() => createInitialSettings(sheet));
  const [settings, setSettings] = useState(initialSettings);
  const [isPreviewRequested, setIsPreviewRequested] = useState(false);
  const { data: preview, isPlaceholderData } = useImportPreview(pickedSheet, settings);

  function updateSettings(changedSettings: Partial<ImportSettings>): void {
    setIsPreviewRequested(false);
    setSettings({ ...settings, ...changedSettings });
  }

  async function confirmClose(): Promise<void> {
    const shouldClose =
      settings === initialSettings ||
      (await confirm({
        title: t('import.discard.title'),
        message: t('import.discard.message'),
        confirmLabel: t('common:discard.confirm'),
        destructive: true,
      }));
    if (shouldClose) onClose();
  }

  function describeBlocker(): string | null {
    const [missingField] = findMissingFields(settings.mapping);
    const openQuestionCount = findOpenQuestions(preview?.questions ?? [], settings.answers).length;
    if (playerId === '') return t('import.blocked.player');
    if (missingField) return t('import.blocked.column', { field: getFieldLabel(missingField) });
    if (openQuestionCount > 0) return t('import.blocked.questions', { count: openQuestionCount });
    const usesDefaultMinutes = preview?.defaultedFields.includes('minutesPlayed');
    return usesDefaultMinutes && validateDefaultMinutes(settings.defaults) ? t('import.blocked.minutes') : null;
  }

  const blocker = describeBlocker();
  if (isPreviewRequested && !blocker && preview && !isPlaceholderData) {
    return (
      <ImportPreviewStep
        sheetPreview={preview}
        columns={sheet.columns}
        mapping={settings.mapping}
        playerId={playerId}
        onBack={() => setIsPreviewRequested(false)}
        onImport={onImport}
      />
    );
  }

  const footer = (
    <>
      {blocker && (
        <AppText aria-live="polite" variant="caption" color="warning" align="center">
          {blocker}
        </AppText>
      )}
      <Button
        label={t('import.showPreview')}
        disabled={blocker !== null}
        loading={isPreviewRequested && !blocker}
        onPress={() => setIsPreviewRequested(true)}
      />
    </>
  );
  return (
    <Screen header={<StepHeader title={t('import.setupTitle')} onBack={() => void confirmClose()} />} footer={footer}>
      <Notice
        icon="document-text-outline"
        title={fileName}
        message={t('import.rowCount', { count: sheet.rows.length })}
      />
      <SelectField label={t('import.player')} options={playerOptions} value={playerId} onChange={setChosenPlayerId} />
      <QuestionList
        questions={preview?.questions ?? []}
        answers={settings.answers}
        onChange={(answers) => updateSettings({ answers })}
      />
      <DefaultInputs
        fields={preview?.defaultedFields ?? []}
        defaults={settings.defaults}
        onChange={(defaults) => updateSettings({ defaults })}
      />
      <ColumnList
        columns={sheet.columns}
        mapping={settings.mapping}
        onChange={(mapping) => updateSettings({ mapping })}
      />
    </Screen>
  );
}
