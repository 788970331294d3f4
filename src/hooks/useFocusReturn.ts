/** A phone gives focus back by itself. Browsers get useFocusReturn.web.ts. */
export function useFocusReturn(): void {}
