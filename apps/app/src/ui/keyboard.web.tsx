// The page's viewport asks the browser to make room for the keyboard itself.
export { Fragment as KeyboardProvider } from 'react';
export { View as AboveKeyboard, ScrollView as FormScrollView } from 'react-native';
