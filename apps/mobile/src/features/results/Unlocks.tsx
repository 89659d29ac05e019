import { getOutfit } from '@tokkun/art';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { wearGear } from '../../actions/game/changeHero';
import type { Growth, RankUp } from '../../actions/game/growth';
import type { GearPiece } from '../../queries/game/readGear';
import { colors, radius } from '../../theme/tokens';
import { useWorld } from '../../theme/WorldProvider';
import { Badge, Button, Crest, HeroPortrait, Row, Stack, Text } from '../../ui';
import { useAction, useCatalog } from '../data';
import { describeRequirement, GEAR_VIEW_BOXES } from '../hero/gearDisplay';
import { useHero } from '../hero/useHero';
import { SummarySection } from './RewardSummary';

const PICTURE_SIZE = 52;

/** What a session or a claim gave the hero. */
export function Unlocks({ growth }: { growth: Growth }): ReactNode {
  const { rankUp, newLevel, newTechniques, newGear } = growth;
  if (!rankUp && !newLevel && newTechniques.length + newGear.length === 0) return null;
  return (
    <SummarySection role="group" aria-label="Unlocked">
      {rankUp && <OutfitRow rankUp={rankUp} />}
      {newGear.map((piece) => (
        <GearRow key={piece.id} piece={piece} />
      ))}
      {newTechniques.map(({ name, description }) => (
        <UnlockRow
          key={name}
          picture={<Crest icon="flash" tone="gold" />}
          label="New technique"
          name={name}
          detail={description}
        />
      ))}
      {newLevel !== null && (
        <UnlockRow
          picture={<Crest icon="arrow-up" tone="gold" />}
          label="Level up"
          name={`Level ${newLevel}`}
        />
      )}
    </SummarySection>
  );
}

function OutfitRow({ rankUp }: { rankUp: RankUp }): ReactNode {
  const world = useWorld();
  const outfit = getOutfit(world, rankUp.to);
  return (
    <UnlockRow
      picture={<Crest icon="shirt" tone="gold" />}
      label={outfit === getOutfit(world, rankUp.from) ? 'Outfit upgraded' : 'New outfit'}
      name={outfit.name}
    />
  );
}

export function GearRow({
  piece: { id, name, slot, requirement },
}: {
  piece: GearPiece;
}): ReactNode {
  const hero = useHero();
  const wear = useAction(wearGear);
  const gearIds = useMemo(() => [id], [id]);
  const picture = hero && (
    <HeroPortrait
      hero={{ ...hero, gearIds }}
      viewBox={GEAR_VIEW_BOXES[slot]}
      width={PICTURE_SIZE}
    />
  );
  return (
    <UnlockRow
      picture={<View style={styles.picture}>{picture}</View>}
      label="New gear"
      name={name}
      detail={describeRequirement(requirement, useCatalog())}
    >
      {hero?.gearIds.includes(id) ? (
        <Badge label="Wearing" tone="gold" />
      ) : (
        <Button
          label="Wear"
          spokenLabel={`Wear ${name}`}
          variant="reward"
          small
          onPress={() => wear.run(id)}
        />
      )}
    </UnlockRow>
  );
}

interface UnlockRowProps {
  picture: ReactNode;
  label: string;
  name: string;
  detail?: string;
  /** The row's control. */
  children?: ReactNode;
}

export function UnlockRow({ picture, label, name, detail, children }: UnlockRowProps): ReactNode {
  return (
    <Row gap="md">
      {picture}
      <Stack accessible grow>
        <Text variant="label" tone="gold">
          {label}
        </Text>
        <Text variant="figure">{name}</Text>
        {detail && <Text variant="caption">{detail}</Text>}
      </Stack>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  picture: {
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.control,
  },
});
