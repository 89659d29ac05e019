import { ChakraPetch_700Bold } from '@expo-google-fonts/chakra-petch/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';

/** Never rejects: the system's faces are better than no app. */
export function loadFonts(): Promise<void> {
  return loadAsync({
    ChakraPetch_700Bold,
    Inter_400Regular,
    Inter_600SemiBold,
    ...Ionicons.font,
  }).catch(console.warn);
}
