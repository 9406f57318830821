/** The format version is part of every key. A new format needs a tested migration. */
const KEY_PREFIX = 'evenwater/v1';

export const SIGNED_IN_USER_KEY = `${KEY_PREFIX}/user`;
export const CONTENT_KEY = `${KEY_PREFIX}/content`;

interface UserKeys {
  prefix: string;
  pullState: string;
  deviceState: string;
  queuePrefix: string;
  recordsPrefix: string;
}

export function getUserKeys(userId: string): UserKeys {
  const prefix = `${KEY_PREFIX}/users/${userId}/`;
  return {
    prefix,
    pullState: `${prefix}pull`,
    deviceState: `${prefix}device`,
    queuePrefix: `${prefix}queue/`,
    recordsPrefix: `${prefix}records/`,
  };
}
