import type { Edit } from '@/core/records';

import type { Story } from './story';

export const demoBody = (_story: Story): Edit[] => [];
