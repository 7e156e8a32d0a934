import AsyncStorage from '@react-native-async-storage/async-storage';
import { keyValuesIn } from './keyValues.js';

export const deviceStorage = keyValuesIn(AsyncStorage);
