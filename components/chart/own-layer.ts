import { browserStyle } from '@/constants/browser-style';

/** For what changes while scrubbing, so that a browser does not paint the lines again with it. */
export const OWN_LAYER = browserStyle({ willChange: 'transform' });
