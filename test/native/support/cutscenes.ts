import { screen } from '@testing-library/react-native';
import { AttackScene } from '@tokkun/mobile/src/features/attack/AttackScene';
import { NewWeekScreen } from '@tokkun/mobile/src/screens/NewWeekScreen';

/** The attack and the opening of a week are skipped unless a test sets `app.playsCutscenes`. */
export const cutscenes = { areSkipped: false };

/** Returns the function that ends the cutscene on screen, if there is one to skip. */
export function findCutsceneExit(): (() => void) | undefined {
  if (!cutscenes.areSkipped || screen.isDetached) return undefined;
  const [cutscene] = screen.UNSAFE_root.findAll(
    ({ type }) => type === AttackScene || type === NewWeekScreen,
    { deep: false },
  );
  return cutscene && (cutscene.props.onEnd ?? cutscene.props.navigation.goBack);
}
