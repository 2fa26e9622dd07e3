import { createContext, use, type ComponentType } from 'react';

/** Places where an entry point can add to the interface. */
export interface Slots {
  /** Shown below the sign-in form. */
  SignInFooter?: ComponentType;
  /** Shown at the end of the More tab. */
  MoreFooter?: ComponentType;
  /** Mounted above every signed-in screen. */
  Overlay?: ComponentType;
}

export const SlotsContext = createContext<Slots>({});

export const useSlots = (): Slots => use(SlotsContext);
