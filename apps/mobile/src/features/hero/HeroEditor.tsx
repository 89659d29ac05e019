import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { createRandomLook, type LookFeature } from '@tokkun/art';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { saveHero, type HeroDraft } from '../../actions/game/changeHero';
import type { HeroView } from '../../queries/game/readHero';
import { space } from '../../theme/tokens';
import { Button, Header, Row, Screen, Segmented } from '../../ui';
import { DiscardSheet } from '../../ui/DiscardSheet';
import { useAction } from '../data';
import { EditorPreview } from './EditorPreview';
import { GearChoice } from './GearChoice';
import { LookChoice } from './LookChoice';
import { NameSheet } from './NameSheet';

const TABS = ['Hair', 'Face', 'Body', 'More', 'Gear'] as const;
type Tab = (typeof TABS)[number];

const FEATURES_BY_TAB: Record<Tab, LookFeature[]> = {
  Hair: ['hairStyle', 'hairColor'],
  Face: ['eyeShape', 'eyeColor', 'face'],
  Body: ['skinTone', 'build'],
  More: ['glasses', 'facialHair', 'freckles'],
  Gear: [],
};

export function HeroEditor({ hero, initialTab }: { hero: HeroView; initialTab: Tab }): ReactNode {
  const navigation = useNavigation();
  const stored: HeroDraft = pick(hero, 'name', 'look', 'gearIds');
  const [draft, setDraft] = useState(stored);
  const [tab, setTab] = useState(initialTab);
  const [stage, setStage] = useState<'editing' | 'naming' | 'saved'>('editing');
  const [exit, setExit] = useState<NavigationAction | null>(null);
  const save = useAction(saveHero, () => setStage('saved'));
  const updateDraft = (changes: Partial<HeroDraft>): void => setDraft({ ...draft, ...changes });

  usePreventRemove(stage !== 'saved' && !isEqual(draft, stored), ({ data }) =>
    setExit(data.action),
  );
  // Leaving waits for the render that lifts the guard above.
  useEffect(() => {
    if (stage === 'saved') navigation.goBack();
  }, [stage, navigation]);

  return (
    <Screen
      header={
        <>
          <Header title="Your hero" />
          <EditorPreview draft={draft} rank={hero.rank} onRename={() => setStage('naming')} />
          <View style={styles.tabs}>
            <Segmented
              label="Parts"
              options={TABS.map((value) => ({ value, label: value }))}
              value={tab}
              onChange={setTab}
            />
          </View>
        </>
      }
      hasBackdrop={false}
      footer={
        <Row gap="sm">
          <Button
            label="Shuffle"
            icon="shuffle"
            variant="secondary"
            onPress={() => updateDraft({ look: createRandomLook(Math.random) })}
          />
          <Button label="Done" grow busy={save.busy} onPress={() => save.run(draft)} />
        </Row>
      }
    >
      {FEATURES_BY_TAB[tab].map((feature) => (
        <LookChoice
          key={feature}
          feature={feature}
          look={draft.look}
          onChange={(look) => updateDraft({ look })}
        />
      ))}
      {tab === 'Gear' && <GearChoice {...draft} onChange={(gearIds) => updateDraft({ gearIds })} />}
      {stage === 'naming' && (
        <NameSheet
          name={draft.name}
          onChange={(name) => updateDraft({ name })}
          onClose={() => setStage('editing')}
        />
      )}
      {exit && (
        <DiscardSheet onDiscard={() => navigation.dispatch(exit)} onClose={() => setExit(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: space.lg },
});
