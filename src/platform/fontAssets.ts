import { fontFamilies } from '../constants/theme';

export const fontAssets = {
  [fontFamilies.regular]: require('../../assets/fonts/Inter-Regular.ttf'),
  [fontFamilies.regularItalic]: require('../../assets/fonts/Inter-Italic.ttf'),
  [fontFamilies.medium]: require('../../assets/fonts/Inter-Medium.ttf'),
  [fontFamilies.mediumItalic]: require('../../assets/fonts/Inter-MediumItalic.ttf'),
  Ionicons: require('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'),
};
