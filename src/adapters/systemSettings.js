import { openSettings } from 'expo-linking';

export const systemSettings = { openSettings };
