export type { Channel, JoinRequest } from './channel';
export { SOCKET_PATH, SocketServer } from './socketServer';
export type { Subscription } from './subscription';
export { UserRateLimiter } from './userRateLimiter';
