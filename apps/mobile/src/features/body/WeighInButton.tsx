import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radius, space, withAlpha } from '../../theme/tokens';
import { IconButton } from '../../ui';
import { useAccess, useServices, useSettings } from '../data';
import { MeasurementSheet } from './MeasurementSheet';

/** Floats in the top right corner of its parent, so that it takes no height from Home. */
export function WeighInButton(): ReactNode {
  const { toast } = useServices();
  const { isBodyShown } = useSettings();
  const isLocked = useAccess() === 'locked';
  const [isOpen, setIsOpen] = useState(false);
  if (!isBodyShown || isLocked) return null;
  return (
    <>
      <IconButton
        icon="scale-outline"
        label="Weigh in"
        style={styles.button}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MeasurementSheet
          kind="weight"
          onSaved={() => toast('Saved. Your trend is in Progress.')}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: space.xs,
    right: space.sm,
    borderWidth: 1,
    borderRadius: radius.round,
    borderColor: colors.control,
    backgroundColor: withAlpha(colors.page, 0.72),
  },
});
