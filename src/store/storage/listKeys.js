export async function listKeys(storage, keyPrefix) {
  const keys = await storage.getAllKeys();
  return keys.filter(key => key.startsWith(keyPrefix));
}
