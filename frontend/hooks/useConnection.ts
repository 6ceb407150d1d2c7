// Whether the server can be reached.
import { useStore } from 'zustand';
import { useDevice } from './useDevice';

export const useOnline = (): boolean => useStore(useDevice().connection, ({ online }) => online);
