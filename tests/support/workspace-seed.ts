import type { WorkspaceSeed } from '../../dev/seedWorkspace';

/** A Pro Local workspace. The second note of tab "A" is titled "A 2" and reads "Text of A 2". */
export function buildWorkspaceSeed(noteCounts: Record<string, number>): WorkspaceSeed {
  return {
    purchases: { ownsProLocal: true },
    tabs: Object.entries(noteCounts).map(([name, length]) => ({
      name,
      notes: Array.from({ length }, (_, index) => ({
        title: `${name} ${index + 1}`,
        sections: [`Text of ${name} ${index + 1}`],
      })),
    })),
  };
}
