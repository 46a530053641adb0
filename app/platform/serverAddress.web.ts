/** The server serves the desktop app and the API from one origin. */
export function getServerAddress(): string {
  return location.origin;
}
