import { useLayoutEffect, useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { ReorderController } from '../../../../components/reorder/createReorderController';
import { TabNameField } from '../../../../features/tabs/components/TabNameField';
import { getTabRenameStore, type TabRename } from '../../../../features/tabs/tabRename';
import { useRuntime } from '../../../../runtime/RuntimeContext';
import { useTabExtent } from '../../hooks/useTabExtent';

/** Leaves the colour dot visible. */
const FIELD_INSET = 24;

interface StripNameFieldProps {
  controller: ReorderController;
  tabIds: string[];
  layoutKey: unknown;
  focusTab: (tabId: string) => void;
}

function PositionedField({
  controller,
  layoutKey,
  focusTab,
  rename,
}: StripNameFieldProps & { rename: TabRename }): ReactNode {
  const { tabId, draft } = rename;
  const extent = useTabExtent(
    controller,
    tabId,
    useMemo(() => [layoutKey, draft], [layoutKey, draft]),
  );
  useLayoutEffect(() => controller.revealItem(tabId, false), [controller, tabId, draft]);
  return (
    extent && (
      <TabNameField
        rename={rename}
        onClosedByKey={() => focusTab(tabId)}
        className="absolute top-1.5 h-9"
        style={{ left: extent.start + FIELD_INSET, width: extent.size - FIELD_INSET }}
      />
    )
  );
}

/** Overlays the tab that is being renamed, since a tablist may contain only tabs. */
export function StripNameField(props: StripNameFieldProps): ReactNode {
  const rename = useStore(getTabRenameStore(useRuntime()), (state) => state.rename);
  return (
    rename?.location === 'strip' &&
    props.tabIds.includes(rename.tabId) && (
      <PositionedField key={rename.tabId} {...props} rename={rename} />
    )
  );
}
