import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

type KeyValueStorage = {
  getItem: (key: string) => Promise<string | null> | string | null;
  setItem: (key: string, value: string) => Promise<void> | void;
  removeItem: (key: string) => Promise<void> | void;
};

// A browser keeps both in sessionStorage, so that a shared school computer keeps neither.

export const secretStorage: KeyValueStorage =
  Platform.OS === 'web'
    ? sessionStorage
    : { getItem: SecureStore.getItemAsync, setItem: SecureStore.setItemAsync, removeItem: SecureStore.deleteItemAsync };

export const cacheStorage: KeyValueStorage = Platform.OS === 'web' ? sessionStorage : AsyncStorage;
