import type { ViewProps } from 'react-native';

const ACTIVATE = [{ name: 'activate' }];

/** Lets a screen reader, switch or keyboard work a target that fingers reach by hit-testing. */
export function assistiveButton(
  label: string,
  activate: () => void,
): ViewProps & { onClick: () => void } {
  return {
    accessible: true,
    focusable: true,
    role: 'button',
    'aria-label': label,
    accessibilityActions: ACTIVATE,
    // TalkBack sends the action, VoiceOver the tap, and a browser or keyboard the click.
    onAccessibilityAction: activate,
    onAccessibilityTap: activate,
    onClick: activate,
  };
}
