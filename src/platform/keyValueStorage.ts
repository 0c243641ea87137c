import type { AsyncStorage } from '@react-native-async-storage/async-storage';

/** Device settings and the sync queue. */
export type KeyValueStorage = Pick<
  AsyncStorage,
  | 'getItem'
  | 'setItem'
  | 'removeItem'
  | 'getMany'
  | 'setMany'
  | 'removeMany'
  | 'getAllKeys'
>;

/** The system keychain. */
export interface SecureStorage {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}
