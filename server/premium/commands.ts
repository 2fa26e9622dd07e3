import type { AdminCommand } from '@/server/context';

export const premiumCommands: Record<string, AdminCommand> = {};
