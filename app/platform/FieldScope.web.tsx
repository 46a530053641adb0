import type { ReactNode } from 'react';

/** On focus and input, Chromium's autofill reads every field of the same form, or else of the page. */
export function FieldScope({ children }: { children: ReactNode }): ReactNode {
  return (
    <form style={{ display: 'contents' }} onSubmit={(event) => event.preventDefault()}>
      {children}
    </form>
  );
}
