import { useStore } from 'zustand';
import { useRuntime } from '../../runtime/RuntimeContext';
import { getViewStore, selectTabViewState, type TabViewState, type ViewState } from './viewState';

export function useViewState<T>(selector: (state: ViewState) => T): T {
  return useStore(getViewStore(useRuntime()), selector);
}

export function useTabViewState<T>(tabId: string, selector: (state: TabViewState) => T): T {
  return useViewState((state) => selector(selectTabViewState(state, tabId)));
}
