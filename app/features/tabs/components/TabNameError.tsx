import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Text } from '../../../components/Text';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { getTabRenameStore, type TabLocation } from '../tabRename';
import { validateTabName } from '../tabRules';

export function TabNameError({ location }: { location: TabLocation }): ReactNode {
  const error = useStore(getTabRenameStore(useRuntime()), ({ rename }) =>
    rename?.location === location ? validateTabName(rename.draft) : undefined,
  );
  return (
    error !== undefined && (
      <Text
        role="alert"
        variant="label"
        color="danger"
        className="border-b border-border px-4 py-2"
      >
        {error}
      </Text>
    )
  );
}
