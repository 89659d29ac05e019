import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { IconButton, MenuSheet } from '../../ui';
import { useBodyOptions } from './useBodyOptions';

export function BodyMenu(): ReactNode {
  const navigation = useNavigation();
  const { shareCsv, setIsShown } = useBodyOptions();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="Body options" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <MenuSheet
          title="Body measurements"
          onClose={() => setIsOpen(false)}
          items={[
            {
              label: 'Export measurements',
              detail: 'Every entry, as CSV',
              icon: 'share-outline',
              onPress: shareCsv,
            },
            {
              label: 'Hide measurements',
              detail: 'Deletes nothing. Settings shows them again.',
              icon: 'eye-off-outline',
              onPress: () => setIsShown(false).then(() => navigation.goBack()),
            },
          ]}
        />
      )}
    </>
  );
}
