import { createContext, useContext } from 'react';

export const ReduceMotionContext = createContext(false);

/** Whether the system's Reduce Motion setting is on. */
export function useReduceMotion(): boolean {
  return useContext(ReduceMotionContext);
}
