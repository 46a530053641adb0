import { detectInstallMethod } from './installMethod';

const MAC = 'Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7)';
const WINDOWS = 'Mozilla/5.0 (Windows NT 10.0; Win64; x64)';
const SAFARI = 'AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.0 Safari/605.1.15';
const CHROME = 'AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Safari/537.36';

test.each([
  ['safariDock', `${MAC} ${SAFARI}`, 0],
  ['homeScreen', `${MAC} ${SAFARI}`, 5],
  ['homeScreen', `Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) ${SAFARI}`, 5],
  ['chromiumMenu', `${MAC} ${CHROME}`, 0],
  ['chromiumMenu', `${WINDOWS} ${CHROME} Edg/140.0.0.0`, 10],
  ['otherBrowser', `${MAC} Gecko/20100101 Firefox/140.0`, 0],
])('detects %s for %s with %d touch points', (expected, userAgent, maxTouchPoints) => {
  expect(detectInstallMethod({ userAgent, maxTouchPoints })).toBe(expected);
});
