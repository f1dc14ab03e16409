import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DeviceStorage } from './replicaStorage';

export const deviceStorage: DeviceStorage = { queue: AsyncStorage, cache: AsyncStorage };
