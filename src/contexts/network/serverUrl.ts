/** Fixed when the app is built. The default suits a simulator beside a server in local mode. */
export const serverUrl = (process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://127.0.0.1:3000').replace(/\/+$/, '');
