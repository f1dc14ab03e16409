import { useTranslation } from 'react-i18next';
import { ACTION_DEFINITIONS, type ActionType } from '../../../domain/games/actionTypes';
import type { ImportField } from '../../../domain/import/types';

function isActionType(field: ImportField): field is ActionType {
  return field in ACTION_DEFINITIONS;
}

export function useFieldLabel(): (field: ImportField | null) => string {
  const { t } = useTranslation(['transfer', 'games']);
  return (field) => {
    if (field === null) return t('columns.ignored');
    return isActionType(field) ? t(`games:actionTotal.${field}`) : t(`field.${field}`);
  };
}
