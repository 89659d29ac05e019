import { useRef, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radius, space } from '../../theme/tokens';
import { Button, Sheet, useColumnWidth } from '../../ui';
import { useServices, useTask } from '../data';
import { useHero } from '../hero/useHero';
import { CARD_ASPECT_RATIO } from './CardFrame';
import { ShareCard, type ShareSubject } from './ShareCard';

const MAX_WINDOW_HEIGHT_RATIO = 0.62;

export const SHARE_LABELS: Record<ShareSubject['kind'], string> = {
  rankUp: 'Share your rank',
  victory: 'Share your victory',
  record: 'Share your record',
  week: 'Share your week',
};

interface ShareSheetProps {
  subject: ShareSubject;
  onClose(): void;
}

/** Previews a card. The same view is captured for the system's share sheet. */
export function ShareSheet({ subject, onClose }: ShareSheetProps): ReactNode {
  const { images } = useServices();
  const hero = useHero();
  const cardRef = useRef<View>(null);
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO;
  const width = Math.floor(
    Math.min(useColumnWidth() - 2 * space.xl, maxHeight * CARD_ASPECT_RATIO),
  );
  const share = useTask(async () => images.share(await images.capture(cardRef)));

  return (
    <Sheet
      title={SHARE_LABELS[subject.kind]}
      onClose={onClose}
      footer={
        <Button
          label="Share picture"
          icon="share-outline"
          disabled={!hero}
          busy={share.busy}
          onPress={share.run}
        />
      }
    >
      <View style={[styles.preview, { width, height: width / CARD_ASPECT_RATIO }]}>
        <View ref={cardRef} collapsable={false}>
          {hero && <ShareCard subject={subject} hero={hero} width={width} />}
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: 'center', overflow: 'hidden', borderRadius: radius.lg },
});
