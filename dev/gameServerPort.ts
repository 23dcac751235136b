/** The port on which the development entry expects the fake game server. */
export const GAME_SERVER_PORT = Number(process.env.EXPO_PUBLIC_GAME_SERVER_PORT ?? 4010);
