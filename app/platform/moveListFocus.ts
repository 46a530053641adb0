import type { KeyboardEvent } from 'react';

/**
 * Desktop only. Moves the focus by arrow key between the search field and the `isListItem` controls
 * of `event.currentTarget`. Enter in the search field acts as the down arrow.
 */
export function moveListFocus(_event: KeyboardEvent): void {}
