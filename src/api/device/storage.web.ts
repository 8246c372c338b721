import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../services';

export const deviceStorage: KeyValueStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, text) => AsyncStorage.setItem(key, text),
  watch: (onChange) => window.addEventListener('storage', ({ key }) => key && onChange(key)),
};
