import AsyncStorage from '@react-native-async-storage/async-storage';

import type { FlagStore } from '@/operations/services';

export const phoneFlags: FlagStore = {
  getFlag: (name) => AsyncStorage.getItem(name),
  setFlag: (name, value) => AsyncStorage.setItem(name, value),
  removeFlag: (name) => AsyncStorage.removeItem(name),
};
