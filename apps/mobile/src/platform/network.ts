/** Opens a WebSocket that carries the bearer token outside its URL. */
export type OpenSocket = (url: string, token: string) => WebSocket;
