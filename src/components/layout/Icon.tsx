import {
  Feather,
  type FeatherIconName,
} from '@react-native-vector-icons/feather/static';
import { memo } from 'react';
import { colors, type Tone } from '@/theme';

export type IconName = FeatherIconName;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration: the control or text beside it carries the meaning. */
function IconView({ name, size = 20, tone = 'text' }: Props) {
  return <Feather aria-hidden name={name} size={size} color={colors[tone]} />;
}

export const Icon = memo(IconView);
