import { Asset } from 'expo-asset';

/** The capabilities that the offline map needs. */
export interface MapServices {
  resolveAssetUri: (assetId: number) => Promise<string | null>;
}

export const mapServices: MapServices = {
  resolveAssetUri: async (assetId) => (await Asset.fromModule(assetId).downloadAsync()).localUri,
};
