// The EXPO_PUBLIC_ prefix makes a variable readable in the app bundle as well as in Node.
export const SERVER_PORT = Number(process.env.EXPO_PUBLIC_SERVER_PORT || 3000);
export const FAKE_AI_PORT = SERVER_PORT + 1;
