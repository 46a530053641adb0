import { useEffect, useEffectEvent } from 'react';

const listenerStack: ((event: KeyboardEvent) => void)[] = [];

export function useDismissRequest(isEnabled: boolean, onDismiss: () => void): void {
  const handleDismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    if (!isEnabled) return undefined;
    function handleKeyDown(event: KeyboardEvent): void {
      if (event.key !== 'Escape' || event.isComposing || listenerStack.at(-1) !== handleKeyDown)
        return;
      event.preventDefault();
      event.stopImmediatePropagation();
      handleDismiss();
    }
    listenerStack.push(handleKeyDown);
    // TextInput stops the propagation of keydown, so the listener uses the capture phase.
    window.addEventListener('keydown', handleKeyDown, true);
    return () => {
      listenerStack.splice(listenerStack.indexOf(handleKeyDown), 1);
      window.removeEventListener('keydown', handleKeyDown, true);
    };
  }, [isEnabled]);
}
