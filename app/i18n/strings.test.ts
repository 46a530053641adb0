import { t } from '.';

// Text takes the direction of its first letter, so a leading Arabic name would reverse the sentence.
test.each([
  'tabs.deleted',
  'tabs.archived',
  'tabs.unarchived',
  'trash.restored',
  'sync.notice.tabDeleted',
  'sync.notice.tabArchived',
  'sync.foreignTabs.message_one',
  'sync.foreignTabs.message_other',
])('%s starts with a Latin letter when the name is right-to-left', (key) => {
  expect(t(key, { name: 'مشروع', names: '“مشروع”' })).toMatch(/^\p{Script=Latin}.*“مشروع”/u);
});
