import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { HomeView } from '../../queries/game/readHome';
import { useTerms } from '../../theme/useTerms';
import { Card, Icon, Row, Stack, Text, type IconName } from '../../ui';
import { formatCount } from '../../utils/format';
import { useAccess } from '../data';
import { useOpenBattles } from './useOpenBattles';

interface BannerProps {
  icon: IconName;
  title: string;
  message: string;
  onPress?(): void;
}

function Banner({ icon, title, message, onPress }: BannerProps): ReactNode {
  return (
    <Card tone={onPress && 'gold'} padding="md" onPress={onPress}>
      <Row gap="md">
        <Icon name={icon} size={24} tone={onPress ? 'gold' : 'accent'} />
        <Stack grow>
          <Text variant="strong">{title}</Text>
          <Text variant="caption">{message}</Text>
        </Stack>
        {onPress && <Icon name="chevron-forward" size={14} tone="gold" />}
      </Row>
    </Card>
  );
}

export function AccessBanner(): ReactNode {
  const navigation = useNavigation();
  const { term } = useTerms();
  const access = useAccess();
  if (access === 'active') return null;
  const wordings = {
    locked: {
      title: 'Unlock your training',
      message: `Subscribe to start your first ${term('workout')}.`,
    },
    lapsed: {
      title: 'Your subscription has ended',
      message: `All you earned is safe. Renew to train, claim rewards and go on with the ${term('story')}.`,
    },
  };
  return (
    <Banner
      icon="lock-closed"
      {...wordings[access]}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}

export function ComeBackBanner({ line }: { line: string }): ReactNode {
  return <Banner icon="sparkles" title="Welcome back" message={line} />;
}

export function RewardsBanner({ bosses, quests }: HomeView['unclaimed']): ReactNode {
  const { term } = useTerms();
  const open = useOpenBattles(bosses > 0 ? 'boss' : 'quests');
  if (bosses + quests === 0) return null;
  return (
    <Banner
      icon="gift"
      title={`${formatCount(bosses + quests, 'reward')} waiting`}
      message={
        bosses > 0
          ? `A defeated ${term('boss')} owes you XP and a title.`
          : `Collect the XP from your ${term('quests')} before it expires.`
      }
      onPress={open}
    />
  );
}
