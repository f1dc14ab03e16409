import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { assignField } from '../../../domain/import/columnMapping';
import { IMPORT_FIELDS, type ColumnMapping, type ImportField, type SheetColumn } from '../../../domain/import/types';
import { useFieldLabel } from '../../hooks/transfer/useFieldLabel';
import { joinFacts } from '../../utils/format';
import { describeColumn, hasContent } from '../../utils/importText';
import { SelectSheet, SettingsGroup, SettingsRow } from '../ui';
import { TransferSection } from './TransferSection';

const VISIBLE_SAMPLE_COUNT = 2;

interface ColumnRowProps {
  label: string;
  samples: readonly string[];
  field: ImportField | null;
  onChange: (field: ImportField | null) => void;
}

function ColumnRow({ label, samples, field, onChange }: ColumnRowProps): ReactElement {
  const { t } = useTranslation('transfer');
  const getFieldLabel = useFieldLabel();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingsRow
        icon={field ? 'checkmark-circle' : 'remove-circle-outline'}
        label={label}
        hint={joinFacts(samples.slice(0, VISIBLE_SAMPLE_COUNT))}
        value={getFieldLabel(field)}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        visible={isOpen}
        title={t('columns.choose', { column: label })}
        options={[null, ...IMPORT_FIELDS].map((value) => ({ value, label: getFieldLabel(value) }))}
        value={field}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

interface ColumnListProps {
  columns: readonly SheetColumn[];
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
}

export function ColumnList({ columns, mapping, onChange }: ColumnListProps): ReactElement {
  const { t } = useTranslation('transfer');
  return (
    <TransferSection title={t('columns.title')} hint={t('columns.hint')}>
      <SettingsGroup>
        {columns.map(
          (column, index) =>
            hasContent(column) && (
              <ColumnRow
                key={index}
                label={describeColumn(t, column, index)}
                samples={column.samples}
                field={mapping[index] ?? null}
                onChange={(field) => onChange(assignField(mapping, index, field))}
              />
            ),
        )}
      </SettingsGroup>
    </TransferSection>
  );
}
