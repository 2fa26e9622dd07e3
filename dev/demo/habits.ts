import type { Edit } from '@/core/records';

import type { Story } from './story';

export const demoHabits = (_story: Story): Edit[] => [];
