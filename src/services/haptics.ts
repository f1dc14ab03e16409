import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

const IMPACT_STYLES = {
  action: ImpactFeedbackStyle.Medium,
  clock: ImpactFeedbackStyle.Heavy,
  selection: ImpactFeedbackStyle.Light,
  undo: ImpactFeedbackStyle.Rigid,
};

/** Confirms a tap to someone who is watching the pitch. A device that cannot vibrate is not an error. */
export function playHaptic(event: keyof typeof IMPACT_STYLES): void {
  impactAsync(IMPACT_STYLES[event]).catch(() => undefined);
}
