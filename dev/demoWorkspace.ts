import { DAY_MS } from '../contract/limits';
import type { NoteSeed, WorkspaceSeed } from './seedWorkspace';

function buildSimpleNote(title: string, body: string, ageDays: number): NoteSeed {
  return { title, sections: [body], ageMs: Math.round(ageDays * DAY_MS) };
}

export const DEMO_WORKSPACE: WorkspaceSeed = {
  purchases: { ownsProLocal: true },
  tabs: [
    {
      name: 'Website',
      notes: [
        {
          title: 'Checkout bug',
          ageMs: 130_000,
          sections: [
            { heading: 'Goal', body: 'Find why the total is wrong after a coupon.' },
            {
              heading: 'What happens',
              body: '1. Add two items to the basket\n2. Apply SAVE10\n3. Remove one item\n\nThe discount stays at the old amount.',
            },
            'Be brief. Show a diff, not the whole file.',
          ],
        },
        buildSimpleNote('Landing page copy', 'Write three headlines for a bakery in Leeds.', 0.05),
        buildSimpleNote('Review checklist', 'Review the patch below and list every risk.', 1),
        buildSimpleNote('Whiteboard: launch plan', 'Turn these notes into a two-week plan.', 4),
        buildSimpleNote(
          'Slow query',
          "Explain why this query scans the whole table.\n\nSELECT *\n  FROM orders\n WHERE lower(status) = 'paid';",
          11,
        ),
        {
          title: 'Project context',
          ageMs: 27 * DAY_MS,
          isTemplate: true,
          sections: [
            { heading: 'Context', body: 'A Next.js shop with PostgreSQL.' },
            { heading: 'Task', body: '' },
          ],
        },
      ],
    },
    {
      name: 'Thesis',
      notes: [
        buildSimpleNote(
          'Chapter 3 outline',
          'Find the gaps in this argument about urban heat.',
          0.06,
        ),
        buildSimpleNote('Abstract', 'Cut this to 200 words without losing the result.', 2),
        buildSimpleNote('Survey questions', 'Which of these questions lead the reader?', 5),
        buildSimpleNote('Viva practice', 'Ask me ten hard questions, one at a time.', 16),
      ],
    },
    {
      name: 'Job search',
      notes: [
        buildSimpleNote('Cover letter', 'Make this sound like me, only shorter.', 1),
        buildSimpleNote('Résumé summary', 'Rewrite my summary for a product role.', 3),
        buildSimpleNote('Salary email', 'Draft a polite reply that asks for more.', 9),
      ],
    },
    {
      name: 'Recipes',
      notes: [
        buildSimpleNote('Weeknight dinners', 'Five meals from lentils, leeks and rice.', 4),
        buildSimpleNote('Crème brûlée', 'Scale this recipe from six portions to two.', 20),
      ],
    },
    {
      name: 'Trip to Kyoto',
      notes: [
        buildSimpleNote('Three days in April', 'Plan quiet mornings away from the crowds.', 11),
        buildSimpleNote('At the ryokan', '「夕食は何時からですか」は丁寧な言い方ですか。', 12),
      ],
    },
    {
      name: 'Support replies',
      notes: [
        buildSimpleNote('Late delivery', 'Apologise once, then say what happens next.', 27),
        buildSimpleNote('Refund request', 'Explain the policy in three plain sentences.', 29),
      ],
    },
  ],
};
