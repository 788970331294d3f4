import { Appearance } from 'react-native';

const light = {
  brand: '#F0593F',
  onBrand: '#FFFFFF',
  action: '#C53E24',
  onAction: '#FFFFFF',
  wash: '#FFF8F5',
  tint: '#FFF1EC',
  tintLine: '#FBDDD4',
  page: '#FFFFFF',
  well: '#F5F5F5',
  track: 'rgba(23, 23, 23, 0.08)',
  line: '#E5E5E5',
  fieldLine: '#CFCFCF',
  scrim: 'rgba(0, 0, 0, 0.5)',
  text: '#171717',
  quiet: '#666666',
  error: '#B91C1C',
  errorTint: '#FEF2F2',
  calories: '#FBBF24',
  protein: '#1D5FD6',
  proteinFill: '#60A5FA',
  proteinTint: '#EFF6FF',
  carb: '#047857',
  carbFill: '#34D399',
  carbTint: '#ECFDF5',
  fat: '#B0206B',
  fatFill: '#F472B6',
  fatTint: '#FDF2F8',
  /** The action colour on a notice, whose ground is the text colour. */
  inverseAction: '#FFB09E',
};

const dark: typeof light = {
  ...light,
  action: '#FF8F78',
  onAction: '#2A0C05',
  wash: '#211A18',
  tint: '#36221D',
  tintLine: '#47302A',
  page: '#141414',
  well: '#242424',
  track: 'rgba(255, 255, 255, 0.14)',
  line: '#303030',
  fieldLine: '#555555',
  scrim: 'rgba(0, 0, 0, 0.7)',
  text: '#F5F5F5',
  quiet: '#ABABAB',
  error: '#FC8E8E',
  errorTint: '#351A1A',
  protein: '#93C5FD',
  proteinTint: '#172436',
  carb: '#6EE7B7',
  carbTint: '#122A21',
  fat: '#F9A8D4',
  fatTint: '#331A28',
  inverseAction: '#B5361E',
};

/** Read once, at launch, so that style sheets can be static. */
export const isDark = Appearance.getColorScheme() === 'dark';

export const colors = isDark ? dark : light;
export type Tone = keyof typeof colors;
