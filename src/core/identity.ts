import config from '../../app.json';

export const APP_NAME = config.expo.name;
export const APP_VERSION = config.expo.version;
export const STORE_URL = config.expo.extra.storeUrl;
/** Empty until the policy has been published. */
export const PRIVACY_POLICY_URL = config.expo.extra.privacyPolicyUrl;
export const COUNTDOWN_URL = `${config.expo.scheme}://countdown`;
