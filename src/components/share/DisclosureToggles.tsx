import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DISCLOSURE_OPTIONS, type Disclosure } from '../../../domain/share/disclosure';
import { ToggleGroup } from './ToggleGroup';

interface DisclosureTogglesProps {
  value: Disclosure;
  onChange: (disclosure: Disclosure) => void;
}

export function DisclosureToggles({ value, onChange }: DisclosureTogglesProps): ReactElement {
  const { t } = useTranslation('share');
  const toggles = DISCLOSURE_OPTIONS.map((option) => ({
    label: t(`disclosure.${option}`),
    hint: option === 'mistakes' ? t('disclosure.mistakesHint') : undefined,
    value: value[option],
    onChange: (isDisclosed: boolean) => onChange({ ...value, [option]: isDisclosed }),
  }));
  return <ToggleGroup label={t('disclosure.title')} toggles={toggles} />;
}
