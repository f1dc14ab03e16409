import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ACTION_TYPES } from '../../../domain/games/actionTypes';
import { getGameResult } from '../../../domain/games/gameResult';
import type { ImportedGame, SkippedRow } from '../../../domain/import/types';
import { createStyles } from '../../hooks/createStyles';
import { useFormatters } from '../../hooks/useFormatters';
import { joinFacts } from '../../utils/format';
import { describeRowProblem } from '../../utils/importText';
import { getPointsColor } from '../../utils/scoreColors';
import { AppText, Row, RowLabel } from '../ui';

interface PreviewGameRowProps {
  game: ImportedGame;
}

export function PreviewGameRow({ game }: PreviewGameRowProps): ReactElement {
  const { t } = useTranslation(['games', 'transfer']);
  const { formatDecimal, formatInteger, formatMediumDate, formatPoints } = useFormatters();
  const styles = useStyles();
  const result = getGameResult(game);
  const title = joinFacts([game.opponent, result && t(`result.short.${result.outcome}`, { ...result })]);
  const fixture = joinFacts([
    formatMediumDate(game.date),
    t(`competition.${game.competition}`),
    t(`venue.${game.homeAway}`),
  ]);
  const figures = joinFacts([
    t('transfer:preview.minutes', { minutes: game.minutesPlayed }),
    game.rating !== null && t('list.rating', { rating: formatDecimal(game.rating) }),
    ...ACTION_TYPES.map((type) => {
      const total = game.totals[type];
      return total !== undefined && t('transfer:preview.total', { action: t(`actionTotal.${type}`), total });
    }),
  ]);

  const accessibleName = joinFacts([title, formatPoints(game.points), fixture, figures]);

  return (
    <Row accessible role="group" aria-label={accessibleName} gap="md" style={styles.row}>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption">{fixture}</AppText>
        <AppText variant="caption" color="muted">
          {figures}
        </AppText>
      </View>
      <View>
        <AppText variant="figureMd" align="right" color={getPointsColor(game.points)}>
          {formatInteger(game.points)}
        </AppText>
        <AppText variant="small" align="right" color="muted">
          {t('points')}
        </AppText>
      </View>
    </Row>
  );
}

interface PreviewSkippedRowProps {
  row: SkippedRow;
}

export function PreviewSkippedRow({ row }: PreviewSkippedRowProps): ReactElement {
  const { t } = useTranslation('transfer');
  const styles = useStyles();
  const label = t('preview.line', { line: row.line });
  const reason = describeRowProblem(t, row);
  return (
    <Row accessible role="group" aria-label={joinFacts([label, reason])} style={styles.row}>
      <RowLabel strong label={label} hint={reason} />
    </Row>
  );
}

const useStyles = createStyles(({ borders, colors, spacing }) => ({
  row: { paddingVertical: spacing.smd, borderBottomWidth: borders.thin, borderBottomColor: colors.line },
  text: { flex: 1 },
}));
