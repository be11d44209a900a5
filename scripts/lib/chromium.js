import { getChromiumPath } from './prerequisites';

/** Playwright launch options for the system's Chromium. */
export function getChromiumLaunchOptions() {
  return { executablePath: getChromiumPath(), args: ['--disable-gpu', '--disable-quic'] };
}
