export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** The output paths of `npm run bundle:native` for one platform. */
export function getBundlePaths(platform: Platform) {
  const directory = `dist/${platform}`;
  return {
    directory,
    bundle: `${directory}/main.js`,
    sourceMap: `${directory}/main.js.map`,
    bytecode: `${directory}/main.hbc`,
  };
}
