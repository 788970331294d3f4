import type { TokenStore, UserTokens } from './backend';

export function tokensInMemory({
  usesCookie,
}: Pick<TokenStore, 'usesCookie'>): TokenStore {
  let held: UserTokens | null = null;
  return {
    usesCookie,
    read: async () => held,
    async write(tokens) {
      held = tokens;
    },
  };
}
