export function pickAriaProps(props: object): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(props).filter(([name]) => name === 'role' || name.startsWith('aria-')),
  );
}
