import type { TFunction } from 'i18next';
import type { Milestone } from '../../domain/progress/milestones';
import type { Praise } from '../../domain/progress/praise';
import type { Formatters } from './format';

export interface MilestoneText {
  title: string;
  detail: string;
  /** The note of the journal draft. */
  note: string;
}

/** Returns the fact alone. Its comparison is a separate label under `progress:praise.comparison`. */
export function describePraise(t: TFunction<'progress'>, { metric, count, attemptCount }: Praise): string {
  if (attemptCount !== null && (metric === 'passesCompleted' || metric === 'dribblesWon')) {
    return t(`praise.fraction.${metric}`, { successCount: count, attemptCount });
  }
  return t(`count.${metric}`, { count });
}

export function describeMilestone(
  t: TFunction<'progress'>,
  formatters: Formatters,
  milestone: Milestone,
  playerName: string,
): MilestoneText {
  const names = { name: playerName, opponent: milestone.game.opponent };
  if (milestone.kind === 'mostPoints') {
    const previous = formatters.formatInteger(milestone.previousPoints);
    return {
      title: t('milestones.mostPoints.title', { count: milestone.game.points }),
      detail: t(`milestones.mostPoints.${milestone.isCurrentBest ? 'detail' : 'formerDetail'}`, { previous }),
      note: t('milestones.mostPoints.note', { ...names, previous }),
    };
  }

  const { kind, game, ...counts } = milestone;
  return {
    title: t(`milestones.${kind}.title`, counts),
    detail: t(`milestones.${kind}.detail`, counts),
    note: t(`milestones.${kind}.note`, { ...names, ...counts }),
  };
}
