import type { ColorName } from '../../config/theme';
import type { IconName } from './Icon';

export type Tone = 'info' | 'success' | 'warning' | 'error';

/** Each tone has its own icon, so that colour is never the only signal. */
export const TONES: Record<Tone, { icon: IconName; color: ColorName }> = {
  info: { icon: 'information-circle-outline', color: 'muted' },
  success: { icon: 'checkmark-circle-outline', color: 'primary' },
  warning: { icon: 'warning-outline', color: 'warning' },
  error: { icon: 'alert-circle-outline', color: 'error' },
};
