export { openURL as dial } from 'expo-linking';
