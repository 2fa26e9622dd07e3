export { WhatIsSentScreen as default } from '@/features/companion';
