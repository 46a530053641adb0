import { useEffect, type ReactNode } from 'react';
import { Button } from '../../app/components/Button';
import { createLazyComponent } from '../../app/components/createLazyComponent';
import { openDialog } from '../../app/components/dialog/dialogStore';
import { IconButton } from '../../app/components/IconButton';
import { View } from '../../app/platform/View';
import { hasLaunchFlag } from '../launchFlags';
import { registerDevMenuItem } from './registerDevMenuItem';

const TITLE = 'Developer controls';

const DevControls = createLazyComponent(async () => (await import('./DevControls')).DevControls);

function openDevControls(): void {
  void openDialog({
    title: TITLE,
    renderContent: () => <DevControls />,
    renderFooter: (close) => <Button label="Done" variant="secondary" onPress={() => close()} />,
  });
}

/** Renders nothing without the `dev` launch flag. */
export function DevOverlay(): ReactNode {
  useEffect(() => registerDevMenuItem(TITLE, openDevControls), []);
  return (
    hasLaunchFlag('dev') && (
      <View role="complementary" className="absolute left-0 top-1/2 rounded-r-control bg-inverse">
        <IconButton
          icon="construct-outline"
          size={20}
          color="onInverse"
          label={TITLE}
          onPress={openDevControls}
        />
      </View>
    )
  );
}
