import AsyncStorage from '@react-native-async-storage/async-storage';
// eslint-disable-next-line import/named -- only the package's React Native build exports it
import { getReactNativePersistence } from 'firebase/auth';

export const persistence = getReactNativePersistence(AsyncStorage);
