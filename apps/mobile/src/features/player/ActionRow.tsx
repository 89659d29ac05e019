import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radius, space } from '../../theme/tokens';
import {
  FIXED_TEXT_MAX_SCALE,
  Icon,
  Row,
  Text,
  Touchable,
  useIsCompact,
  type IconName,
} from '../../ui';
import { useServices } from '../data';
import { useLogger } from '../logger/useLogger';
import { interruptCountdown } from './interruptCountdown';
import type { Step } from './playerState';
import { useFeedback } from './useFeedback';

interface ActionRowProps {
  step: Step;
  /** False for a set with no reps or time to change. */
  isAdjustable: boolean;
  onShowRows(): void;
}

export function ActionRow({ step, isAdjustable, onShowRows }: ActionRowProps): ReactNode {
  const logger = useLogger();
  const { clock } = useServices();
  const feedback = useFeedback(step);
  const isCompact = useIsCompact();

  async function reportPain(): Promise<void> {
    if (await interruptCountdown(logger, clock.now())) {
      logger.show({ of: 'player', name: 'pain', id: step.entry.id });
    }
  }

  const renderAction = (label: string, icon: IconName, onPress: () => void): ReactNode => (
    <Touchable onPress={onPress} style={[styles.action, !isCompact && styles.tall]}>
      <Icon name={icon} size={16} tone="muted" />
      <Text
        variant={isCompact ? 'caption' : 'strong'}
        tone="text"
        center
        maxFontSizeMultiplier={FIXED_TEXT_MAX_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );

  return (
    <Row gap={isCompact ? 'xs' : 'sm'} align="stretch">
      {isAdjustable && renderAction('Too hard', 'trending-down', () => feedback.run('too-hard'))}
      {isAdjustable && renderAction('Too easy', 'trending-up', () => feedback.run('too-easy'))}
      {renderAction('It hurts', 'bandage-outline', reportPain)}
      {renderAction('All sets', 'list', onShowRows)}
    </Row>
  );
}

const styles = StyleSheet.create({
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.raised,
  },
  tall: { paddingVertical: space.sm },
});
