import { v5 as createNameBasedUuid } from 'uuid';

/** Changing this value would detach every stored record that has a derived id. */
const ID_NAMESPACE = '6f1d3c52-8a47-4b0e-9d35-2c7e5a91f4b8';

/** Returns the same UUID on every device for the same `parts`, so that their records merge. */
export function deriveId(...parts: string[]): string {
  return createNameBasedUuid(parts.join('/'), ID_NAMESPACE);
}
