import which from 'which';

// The headless shell comes first because it starts no browser UI processes for each context.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

const LAUNCH_ARGUMENTS = [
  // Software compositing uses less CPU than Chromium's GPU emulation.
  '--disable-gpu',
  // Hinting rounds glyph widths to whole pixels, which a phone does not do.
  '--font-render-hinting=none',
];

/** Playwright's options for the browser at CHROMIUM_PATH or on PATH; it downloads none. */
export function getChromiumLaunchOptions(): { executablePath: string; args: string[] } {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.');
  return { executablePath, args: LAUNCH_ARGUMENTS };
}
