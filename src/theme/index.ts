export * from './browserFontScale';
export * from './colors';
export * from './radii';
export * from './spacing';
export * from './typography';
