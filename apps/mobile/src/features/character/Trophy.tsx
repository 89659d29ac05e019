import type { World } from '@tokkun/contract';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { TitleView } from '../../queries/game/readTitles';
import { colors, fonts, radius, space, withAlpha } from '../../theme/tokens';
import { Stack, Text, Touchable, WorldImage } from '../../ui';
import { formatDate } from '../../utils/format';
import { useCatalog } from '../data';

export const TROPHIES_PER_SHELF = 3;
const FIGURE_SIZE = 88;
const METAL = { shadow: '#C28A2C', line: '#6B4416', shine: '#FFF1BF' };
const SPOTLIGHT = [withAlpha(colors.gold, 0.4), withAlpha(colors.gold, 0)] as const;

/** A title on its base: a figure of the defeated boss, or a cup for a chapter. */
export function Trophy({ title, onPress }: { title: TitleView; onPress(): void }): ReactNode {
  const { name, bossId, equipped } = title;
  const world = useCatalog().theme(title.themeId);
  const date = formatDate(title.earnedOn, 'D MMM YYYY');
  const textProps = { variant: 'caption', center: true, maxFontSizeMultiplier: 1.1 } as const;
  return (
    <Touchable
      role="checkbox"
      aria-checked={equipped}
      aria-label={`${name}, ${title.worldName}, ${date}`}
      onPress={onPress}
      style={styles.trophy}
    >
      {equipped && <LinearGradient colors={SPOTLIGHT} style={StyleSheet.absoluteFill} />}
      <View>
        {bossId ? (
          <WorldImage world={world} kind="bosses" name={bossId} width={FIGURE_SIZE} />
        ) : (
          <Cup world={world} />
        )}
      </View>
      <View style={styles.rim} />
      <Stack justify="center" style={[styles.base, equipped && styles.equippedBase]}>
        <Text {...textProps} tone={equipped ? 'onBright' : 'gold'} style={styles.name}>
          {name}
        </Text>
        <Text {...textProps} tone={equipped ? 'onBright' : 'muted'} style={styles.date}>
          {equipped ? 'Equipped' : date}
        </Text>
      </Stack>
    </Touchable>
  );
}

function Cup({ world }: { world: World }): ReactNode {
  return (
    <Svg aria-hidden width={FIGURE_SIZE} height={FIGURE_SIZE} viewBox="0 0 100 100">
      <Path
        d="M26 22H11C9 42 18 52 32 55M74 22H89C91 42 82 52 68 55"
        fill="none"
        stroke={METAL.shadow}
        strokeWidth={5}
        strokeLinejoin="round"
      />
      <Path
        d="M23 12H77C78 48 70 64 56 70C54 82 57 88 68 92V100H32V92C43 88 46 82 44 70C30 64 22 48 23 12Z"
        fill={colors.gold}
      />
      <Path
        d="M67 12H77C78 48 70 64 56 70C54 82 57 88 68 92V100H58V93C51 88 50 80 50 69C62 60 68 44 67 12Z"
        fill={METAL.shadow}
      />
      <Path d="M20 8H80V15H20ZM28 20H32Q32 42 38 56Q28 44 28 20Z" fill={METAL.shine} />
      <Path
        d={world.drawings[world.emblem]}
        fill={METAL.line}
        transform="translate(35 23) scale(0.058)"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  trophy: {
    width: `${100 / TROPHIES_PER_SHELF}%`,
    alignItems: 'center',
    paddingTop: space.md,
    paddingHorizontal: space.xs,
  },
  rim: { width: '70%', height: 5, borderRadius: 2, backgroundColor: METAL.shadow },
  base: {
    flexGrow: 1,
    alignSelf: 'stretch',
    padding: space.xs,
    borderTopLeftRadius: radius.sm,
    borderTopRightRadius: radius.sm,
    borderWidth: 1,
    borderColor: METAL.line,
    backgroundColor: colors.page,
  },
  equippedBase: { borderColor: METAL.shine, backgroundColor: colors.gold },
  name: { fontFamily: fonts.display, lineHeight: 14 },
  date: { fontSize: 11 },
});
