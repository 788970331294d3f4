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
      credit: 'USDA National Nutrient Database for Standard Reference, release 28',
      licence: 'Public domain',
    },
  ],
]);

/** An external id is `<source>:<the publisher's id>`. */
export const publisherOf = (externalId: string | null) =>
  PUBLISHERS.get(externalId?.split(':')[0] ?? '');
