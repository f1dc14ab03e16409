import { Asset } from 'expo-asset';
import { SAMPLE_ID_PREFIX, type SceneName } from './scenes';

const ASSET_MODULES: Readonly<Record<string, number>> = {
  scorer: require('./scorer.jpg'),
  trophy: require('./trophy.jpg'),
  celebration: require('./celebration.jpg'),
  goal: require('./goal.jpg'),
  shot: require('./shot.jpg'),
  cones: require('./cones.jpg'),
  floodlights: require('./floodlights.jpg'),
  medal: require('./medal.jpg'),
  lineup: require('./lineup.jpg'),
  corner: require('./corner.jpg'),
  clearance: require('./clearance.jpg'),
  captain: require('./captain.jpg'),
} satisfies Record<SceneName, number>;

/** Sample pictures are bundled with the development entry, so every device has them. Null for any other file. */
export async function getSamplePictureUrl(remoteId: string): Promise<string | null> {
  const assetModule = remoteId.startsWith(SAMPLE_ID_PREFIX) && ASSET_MODULES[remoteId.slice(SAMPLE_ID_PREFIX.length)];
  return assetModule ? (await Asset.fromModule(assetModule).downloadAsync()).localUri : null;
}
