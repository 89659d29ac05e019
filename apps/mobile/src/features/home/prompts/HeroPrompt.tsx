import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { PromptCard, type PromptProps } from './PromptCard';

export function HeroPrompt({ home, fallback }: PromptProps): ReactNode {
  const navigation = useNavigation();
  const { name, isDefault } = home.character.hero;
  if (!isDefault) return fallback;
  return (
    <PromptCard
      icon="color-palette"
      title="Make your hero your own"
      message={`Choose a name and a look, or keep ${name}.`}
      onPress={() => navigation.navigate('HeroEditor', { tab: 'Hair' })}
    />
  );
}
