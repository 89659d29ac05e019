// Usage: npm run catalog:check [-- folder]
import { checkContent } from './checkContent';

const { faults, exercises, themes, missions } = checkContent(process.argv[2] ?? 'content');

if (faults.length > 0) {
  console.error(faults.join('\n'));
  process.exitCode = 1;
} else {
  console.log(
    `No faults in ${exercises.length} exercises, ${missions.length} missions and ${themes.length} themes.`,
  );
}
