import type { ReactElement } from 'react';
import { useNotebook } from '../../context/notebook';
import { DatabaseDamaged } from '../../store/errors';
import { OpenFailedScreen } from './OpenFailedScreen';

/** Damage deep in the file passes the launch, and shows only when that part is read. */
export function DamagedFile({
  onRetry,
}: {
  onRetry: () => void;
}): ReactElement {
  const { services } = useNotebook();
  return (
    <OpenFailedScreen
      services={services}
      error={new DatabaseDamaged()}
      onRetry={onRetry}
    />
  );
}
