import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** Resolves a bundled asset to a local file. A release build does this without a network. */
export async function loadAssetFile(moduleId: number): Promise<File> {
  const { localUri } = await Asset.fromModule(moduleId).downloadAsync();
  if (localUri === null) throw new Error(`Asset moduleId=${moduleId} has no localUri`);
  return new File(localUri);
}
