import { useEffect, type ComponentType, type ReactNode } from 'react';
import { createStore, useStore } from 'zustand';

export interface LazyFallbackProps {
  /** Present after the module failed to load. */
  onRetry?: () => void;
}

export type LazyComponent<Props> = ((props: Props) => ReactNode) & { preload(): Promise<void> };

/**
 * Keeps a component out of the startup bundle. Unlike `React.lazy`, a preloaded component renders
 * in the same frame, and a failed load can be retried.
 */
export function createLazyComponent<Props extends object>(
  loadComponent: () => Promise<ComponentType<Props>>,
  Fallback?: ComponentType<LazyFallbackProps>,
): LazyComponent<Props> {
  const store = createStore<{ Component?: ComponentType<Props>; hasFailed: boolean }>(() => ({
    hasFailed: false,
  }));

  async function preload(): Promise<void> {
    if (store.getState().Component) return;
    try {
      store.setState({ hasFailed: false });
      store.setState({ Component: await loadComponent() });
    } catch (error) {
      console.error('loadComponent failed', error);
      store.setState({ hasFailed: true });
    }
  }

  function LazyBoundary(props: Props): ReactNode {
    const { Component, hasFailed } = useStore(store);
    useEffect(() => void preload(), []);
    if (Component) return <Component {...props} />;
    return Fallback && <Fallback onRetry={hasFailed ? preload : undefined} />;
  }

  return Object.assign(LazyBoundary, { preload });
}
