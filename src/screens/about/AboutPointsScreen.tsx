import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ACTION_CATEGORIES,
  ACTION_DEFINITIONS,
  getActionTypes,
  type ActionType,
} from '../../../domain/games/actionTypes';
import { calculateMinutePoints, calculatePoints, MINUTES_PER_POINT } from '../../../domain/games/points';
import { AboutTopic } from '../../components/about/AboutTopic';
import { WeightRow } from '../../components/about/WeightRow';
import { AppText, BackHeader, Notice, Screen, SettingsGroup } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';

const EXAMPLE_MINUTES = 60;
const TOPICS = [
  ['oneTap', 'finger-print-outline'],
  ['averages', 'analytics-outline'],
  ['rating', 'star-outline'],
  ['comparing', 'heart-outline'],
] as const;

export function AboutPointsScreen(): ReactElement {
  const { t } = useTranslation(['about', 'games']);
  const { formatInteger, formatSigned } = useFormatters();

  function renderAction(type: ActionType): ReactElement {
    const { category, weight } = ACTION_DEFINITIONS[type];
    return (
      <WeightRow
        key={type}
        label={t(`games:action.${type}`)}
        description={t(`points.action.${type}`)}
        weight={weight}
        color={category ?? 'muted'}
      />
    );
  }

  return (
    <Screen textOnly header={<BackHeader title={t('points.title')} />}>
      <AppText>{t('points.intro', { minutes: MINUTES_PER_POINT })}</AppText>
      <Notice
        icon="calculator-outline"
        iconColor="primary"
        title={t('points.exampleTitle')}
        message={t('points.example', {
          goal: formatSigned(ACTION_DEFINITIONS.goal.weight),
          passLost: formatSigned(ACTION_DEFINITIONS.passLost.weight),
          minutes: EXAMPLE_MINUTES,
          minutePoints: formatSigned(calculateMinutePoints(EXAMPLE_MINUTES)),
          total: formatInteger(calculatePoints({ goal: 1, passLost: 1 }, EXAMPLE_MINUTES)),
        })}
      />
      {ACTION_CATEGORIES.map((category) => (
        <SettingsGroup key={category} label={t(`games:category.${category}`)}>
          {getActionTypes(category).map(renderAction)}
        </SettingsGroup>
      ))}
      <SettingsGroup label={t('points.minutesTitle')}>
        <WeightRow
          label={t('points.minutes', { minutes: MINUTES_PER_POINT })}
          description={t('points.minutesDescription')}
          weight={calculateMinutePoints(MINUTES_PER_POINT)}
          color="text"
        />
      </SettingsGroup>
      <SettingsGroup label={t('points.goalkeepers')}>{renderAction('save')}</SettingsGroup>
      {TOPICS.map(([name, icon]) => (
        <AboutTopic key={name} icon={icon} title={t(`points.${name}.title`)} text={t(`points.${name}.text`)} />
      ))}
    </Screen>
  );
}
