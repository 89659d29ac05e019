// Prints the plan that the catalog in content/ gives. See USAGE for the arguments.
import { previewPlan, USAGE } from './previewPlan';

try {
  console.log(previewPlan(process.argv.slice(2), Date.now()));
} catch (error) {
  console.error(`${(error as Error).message}\n\n${USAGE}`);
  process.exitCode = 1;
}
