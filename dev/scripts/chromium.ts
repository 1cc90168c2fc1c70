import which from 'which';

/** Prefers the headless shell: the full browser builds a window, with its toolbar, for every page. */
export function findChromiumPath(): string {
  return (
    process.env.CHROMIUM_PATH ??
    which.sync('chromium-headless-shell', { nothrow: true }) ??
    which.sync('chromium')
  );
}
