export function createMemoryTokenStorage() {
  let storedTokens = null;
  return {
    readTokens: async () => storedTokens,
    writeTokens: async (tokens) => {
      storedTokens = tokens;
    },
    deleteTokens: async () => {
      storedTokens = null;
    },
  };
}
