import { checkFile, explain } from './checkFile';

// npm runs scripts from the project's root, and keeps the caller's folder in INIT_CWD.
checkFile(process.argv.slice(2), process.env.INIT_CWD ?? '.').then(
  (report) => console.log(JSON.stringify(report)),
  (error: Error) => {
    console.error(explain(error));
    process.exitCode = 1;
  },
);
