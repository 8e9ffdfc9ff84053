import type { AccessibilityProps } from 'react-native';

interface VoiceAction {
  /** "increment", "decrement" and "activate" are VoiceOver's own. Any other is read out. */
  name: string;
  run: () => void;
}

export type VoiceActions = (VoiceAction | false | undefined)[];

const BUILT_IN = ['increment', 'decrement', 'activate'];

/** The props that offer VoiceOver a way to do what a drag or a long press does. */
export function voiceActions(candidates: VoiceActions): AccessibilityProps {
  const actions = candidates.filter((action) => !!action);
  return {
    accessibilityActions: actions.map(({ name }) =>
      BUILT_IN.includes(name) ? { name } : { name, label: name },
    ),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ name }) => name === nativeEvent.actionName)?.run(),
  };
}

/** The props of an element that VoiceOver adjusts with a swipe up or down. */
export function adjustable(
  label: string,
  value: string,
  adjust: (direction: 1 | -1) => void,
  more: VoiceActions = [],
): AccessibilityProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': value,
    ...voiceActions([
      { name: 'increment', run: () => adjust(1) },
      { name: 'decrement', run: () => adjust(-1) },
      ...more,
    ]),
  };
}
