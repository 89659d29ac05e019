import type { ReactNode } from 'react';

import { LegalLinks } from '../features/auth/LegalLinks';
import { useOpenLink } from '../features/data';
import { SAFETY_ADVICE } from '../features/plan/fitWording';
import { Header, ListGroup, ListRow, Screen, Section, Text } from '../ui';

const CREDITS = [
  {
    title: 'Emblems and stat icons',
    subtitle: 'By Lorc, Delapouite and the other artists of game-icons.net, recoloured. CC BY 3.0.',
    url: 'https://game-icons.net/about.html',
  },
  {
    title: 'Creative Commons Attribution 3.0',
    subtitle: 'The licence of that art.',
    url: 'https://creativecommons.org/licenses/by/3.0/',
  },
  {
    title: 'Chakra Petch',
    subtitle: 'By Cadson Demak. SIL Open Font License 1.1.',
    url: 'https://fonts.google.com/specimen/Chakra+Petch',
  },
  {
    title: 'Inter',
    subtitle: 'By Rasmus Andersson. SIL Open Font License 1.1.',
    url: 'https://rsms.me/inter/',
  },
  {
    title: 'Google Sans',
    subtitle: 'By the Google Sans Project Authors. SIL Open Font License 1.1.',
    url: 'https://fonts.google.com/specimen/Google+Sans',
  },
  { title: 'Ionicons', subtitle: 'By Ionic. MIT licence.', url: 'https://ionic.io/ionicons' },
];

export function CreditsScreen(): ReactNode {
  const openLink = useOpenLink();
  return (
    <Screen header={<Header title="Credits and legal" />}>
      <Section title="Art and type">
        <ListGroup>
          {CREDITS.map(({ url, ...credit }) => (
            <ListRow key={url} {...credit} role="link" onPress={() => openLink(url)} />
          ))}
        </ListGroup>
      </Section>
      <Section title="Train safely">
        <Text tone="muted">{SAFETY_ADVICE}</Text>
      </Section>
      <LegalLinks />
    </Screen>
  );
}
