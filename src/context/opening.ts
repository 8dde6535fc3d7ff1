import { useEffect, useState } from 'react';
import type { Notebook } from '../notebook/assemble';
import { openNotebook } from '../notebook/open';
import type { Services } from '../ports/services';

type Opening =
  | { readonly status: 'opening' }
  | { readonly status: 'open'; readonly notebook: Notebook }
  | { readonly status: 'failed'; readonly error: unknown; retry(): void };

export function useOpening(services: Services): Opening {
  const [opening, setOpening] = useState<Opening>({ status: 'opening' });
  useEffect(() => {
    function open(): void {
      openNotebook(services).then(
        notebook => setOpening({ status: 'open', notebook }),
        (error: unknown) =>
          setOpening({ status: 'failed', error, retry: open }),
      );
    }
    open();
  }, [services]);
  return opening;
}
