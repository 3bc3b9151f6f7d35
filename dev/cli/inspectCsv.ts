import { inspectCsvFile } from './inspectCsvFile';

inspectCsvFile(process.argv.slice(2)).then(
  report => process.stdout.write(`${JSON.stringify(report, null, 2)}\n`),
  (error: Error) => {
    process.stderr.write(`${error.message}\n`);
    process.exitCode = 1;
  },
);
