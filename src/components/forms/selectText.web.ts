/** In a browser a TextInput's ref is the input element itself. */
export const selectText = (input: HTMLInputElement) => input.select();
