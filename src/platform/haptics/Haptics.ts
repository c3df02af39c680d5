export type HapticFeedback =
  'selection' | 'lightImpact' | 'mediumImpact' | 'success' | 'warning' | 'error';

export interface Haptics {
  playFeedback(feedback: HapticFeedback): void;
}
