import type { Food } from './records';

export interface Publisher {
  /** Shown beside a food. */
  label: string;
  credit: string;
  licence: string;
}

export const PUBLISHERS = new Map<string, Publisher>([
  [
    'usda-sr',
    {
      label: 'USDA',
      credit:
        'USDA National Nutrient Database for Standard Reference, release 28',
      licence: 'Public domain',
    },
  ],
]);

/** Where a food's values are from. An external id is `<source>:<the publisher's id>`. */
export function sourceLabel({ source, externalId }: Food): string | undefined {
  if (source === 'edited') return 'Edited by you';
  return PUBLISHERS.get(externalId?.split(':')[0] ?? '')?.label;
}
