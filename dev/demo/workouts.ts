import type { Edit } from '@/core/records';

import type { Story } from './story';

export const demoWorkouts = (_story: Story): Edit[] => [];
