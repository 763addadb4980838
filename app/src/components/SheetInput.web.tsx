// The sheet's own input calls focus methods that react-native-web lacks.
export { TextInput as SheetInput } from 'react-native';
