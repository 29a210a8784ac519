import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

/** A light tap. Phones without a motor refuse it, which is no reason to tell anyone. */
export function confirmByTouch(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
