import { TextInput } from 'react-native';

/** The bottom sheet's text field calls `currentlyFocusedInput` on blur, and react-native-web lacks it. */
export function polyfillTextInputState(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });
}
