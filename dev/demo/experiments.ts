import type { Edit } from '@/core/records';

import type { Story } from './story';

export const demoExperiments = (_story: Story): Edit[] => [];
