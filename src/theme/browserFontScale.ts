/** iOS and Android scale text natively. Browsers use browserFontScale.web.ts. */
export const browserFontScale: number = 1;
