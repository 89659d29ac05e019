import { format } from 'node:util';

let logs: string[] = [];
let allowedPatterns: RegExp[] = [];

export function captureConsole() {
  logs = [];
  // Only the `diskFull` control causes this message.
  allowedPatterns = [/database or disk is full/];
  console.error = console.warn = (...parts) => void logs.push(format(...parts));
}

/** Declares console errors and warnings that the test causes on purpose. Any other fails it. */
export function allowErrors(pattern: RegExp) {
  allowedPatterns.push(pattern);
}

export function getUnexpectedLogs() {
  return logs.filter((log) => !allowedPatterns.some((pattern) => pattern.test(log)));
}
