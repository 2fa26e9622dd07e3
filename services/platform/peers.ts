import { NO_PEERS, type Peers } from '@/services/journal/peers';

export const joinPeers = (_database: string): Peers => NO_PEERS;
