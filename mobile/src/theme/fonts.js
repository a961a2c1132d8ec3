import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_500Medium } from '@expo-google-fonts/outfit/500Medium';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Outfit_700Bold } from '@expo-google-fonts/outfit/700Bold';
import { Outfit_800ExtraBold } from '@expo-google-fonts/outfit/800ExtraBold';
import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { fontFamilies } from './tokens.js';

export const fontSources = {
  [fontFamilies[400]]: Outfit_400Regular,
  [fontFamilies[500]]: Outfit_500Medium,
  [fontFamilies[600]]: Outfit_600SemiBold,
  [fontFamilies[700]]: Outfit_700Bold,
  [fontFamilies[800]]: Outfit_800ExtraBold,
  MaterialDesignIcons: iconFont,
};
