import { LogBox } from 'react-native';

/** The ring and body-map libraries pass native props to the DOM, which React reports in development. */
export function quietSvgPropWarnings(): void {
  LogBox.ignoreLogs([
    /Invalid DOM property/,
    /Unknown event handler property/,
    /for a non-boolean attribute/,
  ]);
}
