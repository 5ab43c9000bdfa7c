// The browser makes room for the keyboard itself.
export { ScrollView as KeyboardAwareScrollView, View as KeyboardAvoidingView } from 'react-native';
