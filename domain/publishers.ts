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
  [
    'usda-fndds',
    {
      label: 'USDA FNDDS',
      credit: 'USDA Food and Nutrient Database for Dietary Studies, 2021–2023',
      licence: 'Public domain',
    },
  ],
  [
    'ciqual',
    {
      label: 'Ciqual, France',
      credit: 'ANSES, Ciqual French food composition table, 2025',
      licence: 'Licence Ouverte (Etalab)',
    },
  ],
  [
    'cofid',
    {
      label: 'CoFID, UK',
      credit:
        'Public Health England, McCance and Widdowson’s Composition of Foods Integrated Dataset',
      licence: 'Open Government Licence v3.0',
    },
  ],
  [
    'afcd',
    {
      label: 'AFCD, Australia',
      credit:
        'Food Standards Australia New Zealand, Australian Food Composition Database, release 2',
      licence: 'FSANZ’s licence: attribution and share-alike',
    },
  ],
  [
    'mext',
    {
      label: 'MEXT, Japan',
      credit:
        'Ministry of Education, Culture, Sports, Science and Technology, Standard Tables of Food Composition in Japan, 2023',
      licence: 'Free to use with citation',
    },
  ],
  [
    'tfda',
    {
      label: 'TFDA, Taiwan',
      credit:
        'Taiwan Food and Drug Administration, Food Nutrient Database, 2024',
      licence: 'Open Government Data License',
    },
  ],
  [
    'off',
    {
      label: 'Open Food Facts',
      credit: 'Open Food Facts contributors, openfoodfacts.org',
      licence: 'Open Database License (ODbL): attribution and share-alike',
    },
  ],
]);

/** Where a food's values are from. An external id is `<source>:<the publisher's id>`. */
export function sourceLabel({ source, externalId }: Food): string | undefined {
  if (source === 'edited') return 'Edited by you';
  return PUBLISHERS.get(externalId?.split(':')[0] ?? '')?.label;
}
