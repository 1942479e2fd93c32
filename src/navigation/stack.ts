import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { Routes } from '../types/routes';

// Screens are given by `getComponent`: Metro inlines their imports, so a screen's code first runs when it opens.
export const Stack = createNativeStackNavigator<Routes>();
