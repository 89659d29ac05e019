import { Linking } from 'react-native';

import { useServices } from './useServices';

export function useOpenLink(): (url: string) => void {
  const { toast } = useServices();
  return (url) => void Linking.openURL(url).catch(() => toast('That page could not be opened.'));
}
