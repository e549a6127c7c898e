import type { ReactElement } from 'react';
import { CrisisLineCard } from './lines/CrisisLineCard';

/** Who to call. It needs no account. */
export function CrisisContacts(): ReactElement {
  return <CrisisLineCard />;
}
