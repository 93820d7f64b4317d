import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { Lora_400Regular } from '@expo-google-fonts/lora/400Regular';
import { Lora_600SemiBold } from '@expo-google-fonts/lora/600SemiBold';

export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_700Bold,
  Inter_800ExtraBold,
  Lora_400Regular,
  Lora_600SemiBold,
  ...Ionicons.font,
};
