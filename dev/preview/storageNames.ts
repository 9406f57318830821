/** The IndexedDB database and object store that stand in for AsyncStorage. */
export const DATABASE_NAME = 'evenwater';
export const OBJECT_STORE_NAME = 'entries';

/** The localStorage key that stands in for the keychain. */
export const TOKEN_KEY = 'preview/token';
