import AsyncStorage from '@react-native-async-storage/async-storage';

export const getItemAsync = (key) => AsyncStorage.getItem(`keychain.${key}`);
export const setItemAsync = (key, value) => AsyncStorage.setItem(`keychain.${key}`, value);
export const deleteItemAsync = (key) => AsyncStorage.removeItem(`keychain.${key}`);
