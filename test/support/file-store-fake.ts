export function createFileStoreFake() {
  const files = new Map();
  return {
    files,
    writeFile: async (path, bytes, contentType) =>
      void files.set(path, { bytes, contentType }),
    deleteFile: async (path) => void files.delete(path),
    createReadUrl: async (path, expiresAt) =>
      `https://files.example/${path}?expiresAt=${expiresAt}`,
    /** Returns the file that a read URL identifies, with the URL's expiry. */
    resolveReadUrl(url) {
      const { pathname, searchParams } = new URL(url);
      return {
        ...files.get(pathname.slice(1)),
        expiresAt: searchParams.get('expiresAt'),
      };
    },
  };
}
