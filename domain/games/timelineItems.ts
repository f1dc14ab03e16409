import { ACTION_DEFINITIONS, ACTION_TYPES } from './actionTypes';
import type { Game, GameAction, MediaItem } from '../records';
import { getActionMinuteLimit, getTimeline } from './timeline';

export interface TimedActionItem {
  readonly kind: 'action';
  readonly key: string;
  readonly minute: number;
  readonly action: GameAction;
  readonly clip: MediaItem | null;
}

export interface ClipItem {
  readonly kind: 'clip';
  readonly key: string;
  readonly minute: number;
  readonly clip: MediaItem;
}

/** All actions of one type that have no minute. `action` is the one that an edit of the group changes. */
export interface ActionGroupItem {
  readonly kind: 'group';
  readonly key: string;
  readonly action: GameAction;
  readonly actionCount: number;
}

interface GroupHeadingItem {
  readonly kind: 'groupHeading';
  readonly key: string;
}

export type TimelineItem = TimedActionItem | ClipItem | GroupHeadingItem | ActionGroupItem;

function getWeight(action: GameAction): number {
  return ACTION_DEFINITIONS[action.type].weight;
}

/** A clip most likely shows the best action of its minute. */
function findBestAction(actions: readonly GameAction[], minute: number): GameAction | undefined {
  return actions
    .filter((action) => action.minute === minute)
    .sort((left, right) => getWeight(right) - getWeight(left))[0];
}

function buildTimedItems(
  actions: readonly GameAction[],
  mediaItems: readonly MediaItem[],
  minuteLimit: number,
): TimelineItem[] {
  const clipsByActionId = new Map<string, MediaItem>();
  const clipItems: ClipItem[] = [];
  for (const clip of [...mediaItems].sort((left, right) => left.createdAt - right.createdAt)) {
    if (clip.minute === null) continue;
    const minute = Math.min(clip.minute, minuteLimit);
    const action = findBestAction(actions, minute);
    if (action && !clipsByActionId.has(action.id)) clipsByActionId.set(action.id, clip);
    else clipItems.push({ kind: 'clip', key: clip.id, minute, clip });
  }

  const actionItems = actions.flatMap((action): TimedActionItem[] => {
    const { id, minute } = action;
    return minute === null ? [] : [{ kind: 'action', key: id, minute, action, clip: clipsByActionId.get(id) ?? null }];
  });
  return [...actionItems, ...clipItems].sort((left, right) => left.minute - right.minute);
}

function buildGroupItems(actions: readonly GameAction[]): TimelineItem[] {
  const untimedActions = actions.filter((action) => action.minute === null);
  const groups = ACTION_TYPES.flatMap((type): ActionGroupItem[] => {
    const members = untimedActions.filter((action) => action.type === type);
    const [action] = members;
    return action ? [{ kind: 'group', key: `group:${type}`, action, actionCount: members.length }] : [];
  });
  return groups.length === 0 ? [] : [{ kind: 'groupHeading', key: 'group:heading' }, ...groups];
}

/** The rows of a timeline: actions and pinned `mediaItems` by minute, then the actions with no minute, by type. */
export function buildTimelineItems(game: Game, mediaItems: readonly MediaItem[]): TimelineItem[] {
  const actions = getTimeline(game);
  return [...buildTimedItems(actions, mediaItems, getActionMinuteLimit(game)), ...buildGroupItems(actions)];
}
