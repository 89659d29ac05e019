import findKey from 'lodash/findKey';

import { plainText } from './text';

/** Keyed by the English word. The translations are in the form that `plainText` returns. */
const EQUIPMENT_TRANSLATIONS: Record<string, string[]> = {
  barbell: ['bar', 'barra', 'barre', 'bilanciere', 'langhantel'],
  dumbbell: ['dambil', 'haltere', 'kurzhantel', 'mancuerna', 'manubrio'],
  cable: ['cabo', 'cavo', 'kabel', 'kabelzug', 'kablo', 'polea', 'poulie'],
  machine: ['macchina', 'makine', 'maquina', 'maschine'],
};

/** Hevy often translates only the equipment: "Bench Press (Dambıl)" is "Bench Press (dumbbell)". */
export function translateEquipmentSuffix(name: string): string {
  return name.replace(/\(([^()]+)\)$/, (suffix, word: string) => {
    const english = findKey(EQUIPMENT_TRANSLATIONS, (words) => words.includes(plainText(word)));
    return english ? `(${english})` : suffix;
  });
}
