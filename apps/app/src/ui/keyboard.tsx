import type { ReactNode } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';

export { KeyboardProvider } from 'react-native-keyboard-controller';

/** Shrinks to the space above the keyboard. */
export function AboveKeyboard(props: ViewProps): ReactNode {
  return <KeyboardAvoidingView behavior="padding" automaticOffset {...props} />;
}

/** Scrolls the focused field, and the error under it, clear of the keyboard. */
export function FormScrollView(props: ScrollViewProps): ReactNode {
  return (
    <KeyboardAwareScrollView bottomOffset={72} keyboardShouldPersistTaps="handled" {...props} />
  );
}
