export { DemoButton } from './DemoButton';
export { DemoSheet } from './DemoSheet';
export { DemoVideo } from './DemoVideo';
export { ExercisePicker } from './ExercisePicker';
export { ExercisePoster } from './ExercisePoster';
