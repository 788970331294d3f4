import Svg, { Circle, Path } from 'react-native-svg';

/** A bowl holding the three macros. */
export function BrandMark({ size, color }: { size: number; color: string }) {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 64 64"
      fill={color}>
      <Circle cx={32} cy={10} r={7} />
      <Circle cx={22.5} cy={22.5} r={7} />
      <Circle cx={41.5} cy={22.5} r={7} />
      <Path d="M4 33h56c0 11.5-7.8 20.6-19 23.8V61H23v-4.2C11.8 53.6 4 44.5 4 33z" />
    </Svg>
  );
}
